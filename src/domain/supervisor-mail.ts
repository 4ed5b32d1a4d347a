import type { Report } from '@/domain/api-types';
import { getMailUrl, getOfficialTicketUrl } from '@/domain/links';

/** The mail is in English in every app language, because the supervisor's office reads it. */
export function getSupervisorMailUrl(email: string, report: Report, cityRequestId: string): string {
  const location = report.address ?? `${report.lat}, ${report.lng}`;
  const date = new Date(report.submittedAt ?? report.createdAt).toLocaleDateString('en-US');
  const paragraphs = [
    'Hello,',
    `I reported a problem near ${location} to 311 on ${date}, and it is still open:`,
    `${report.serviceName}: ${report.englishDescription ?? report.description}`,
    getOfficialTicketUrl(cityRequestId),
    'Could your office help follow up? Thank you.',
  ];
  return getMailUrl(email, {
    subject: `311 request ${cityRequestId} is still open`,
    body: paragraphs.join('\r\n\r\n'),
  });
}
