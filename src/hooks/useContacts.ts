import { useQuery } from '@tanstack/react-query';

import bundledContacts from '@/data/contacts.json';
import type { Contact } from '@/domain/api-types';
import { contactsQuery } from '@/services/queries/public-queries';

/** The server's directory, or the bundled copy until that has loaded once. */
export function useContacts(): Contact[] {
  return useQuery(contactsQuery).data ?? (bundledContacts.items as Contact[]);
}
