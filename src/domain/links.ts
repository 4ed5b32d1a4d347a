import type { Report } from '@/domain/api-types';

const OFFICIAL_TICKETS_URL = 'https://mobile311.sfgov.org/tickets';

export const EMERGENCY_PHONE = '911';

/** URLSearchParams writes a space as "+", which mail apps display literally. */
function encodeQuery(parameters: [name: string, value: string][]): string {
  return parameters.map((parameter) => parameter.map(encodeURIComponent).join('=')).join('&');
}

export function getOfficialTicketUrl(cityRequestId: string): string {
  return `${OFFICIAL_TICKETS_URL}/${encodeURIComponent(cityRequestId)}`;
}

export function getOfficialFormUrl(report: Report): string {
  // The form truncates a description at square brackets, and ignores a location without address.
  const details: [string, string][] = [
    ['[spot:description]', report.description.replace(/\[/g, '(').replace(/]/g, ')')],
    ['[spot:location][address]', report.address ?? `${report.lat}, ${report.lng}`],
    ['[spot:location][latitude]', String(report.lat)],
    ['[spot:location][longitude]', String(report.lng)],
    ...Object.entries(report.attributes).map(([code, value]): [string, string] => [
      `[${code}]`,
      String(value),
    ]),
  ];
  return `${OFFICIAL_TICKETS_URL}/new?${encodeQuery([
    ['submission[ticket_type_code]', report.serviceCode],
    ...details.map(([name, value]): [string, string] => [`submission[details]${name}`, value]),
  ])}`;
}

export function getPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/[^\d+]/g, '')}`;
}

export function getMailUrl(email: string, message?: { subject: string; body: string }): string {
  return message ? `mailto:${email}?${encodeQuery(Object.entries(message))}` : `mailto:${email}`;
}
