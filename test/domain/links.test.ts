import { getOfficialFormUrl, getOfficialTicketUrl, getPhoneUrl } from '@/domain/links';
import { getSupervisorMailUrl } from '@/domain/supervisor-mail';
import { createReport } from '../support/factories';

it('keeps only the dialable characters of a phone number', () => {
  expect(getPhoneUrl('+1 (415) 555-0100')).toBe('tel:+14155550100');
});

it('keeps a tracking number inside its path segment', () => {
  expect(getOfficialTicketUrl('../1?a')).toBe('https://mobile311.sfgov.org/tickets/..%2F1%3Fa');
});

it('replaces the square brackets at which the official form truncates', () => {
  const url = getOfficialFormUrl(createReport({ description: 'Tags [red] & #2' }));

  const description = new URL(url).searchParams.get('submission[details][spot:description]');
  expect(description).toBe('Tags (red) & #2');
});

it('keeps a description inside the body of the mail to a supervisor', () => {
  const report = createReport({ description: '100% + more&bcc=sam@example.org' });

  const { searchParams } = new URL(getSupervisorMailUrl('d9@example.org', report, '101000001'));

  expect([...searchParams.keys()]).toEqual(['subject', 'body']);
  expect(searchParams.get('body')).toContain(report.description);
});
