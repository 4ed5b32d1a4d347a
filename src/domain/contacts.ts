import type { Contact } from '@/domain/api-types';
import { getSearchTerms } from '@/domain/text';

const DISTRICT_TERM = /^(?:d|第)?(\d{1,2})區?$/;

/**
 * The contacts that match every term of `query`. `getDisplayedText` supplies a contact's
 * translated text, so that a query matches in the user's language as well as in English.
 */
export function searchContacts(
  contacts: Contact[],
  query: string,
  getDisplayedText: (contact: Contact) => string,
): Contact[] {
  const queryTerms = getSearchTerms(query);
  return contacts.filter((contact) => {
    const { name, role, department, email, phone } = contact;
    const fields = [name, role, department, email, phone, getDisplayedText(contact)];
    const text = fields.map((field) => getSearchTerms(field ?? '').join('')).join(' ');
    return queryTerms.every((term) => {
      // A short number means a district; as a substring it would match most phone numbers.
      const district = DISTRICT_TERM.exec(term)?.[1];
      if (district) return contact.district === Number(district) || text.startsWith(term);
      return text.includes(term);
    });
  });
}

/** Entries were checked on different dates, so the directory states the whole range. */
export function getSourceDateRange(contacts: Contact[]): { oldest: string; newest: string } {
  const dates = contacts.map(({ sourceDate }) => sourceDate);
  return {
    oldest: dates.reduce((oldest, date) => (date < oldest ? date : oldest)),
    newest: dates.reduce((newest, date) => (date > newest ? date : newest)),
  };
}
