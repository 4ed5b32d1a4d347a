export interface CitySubmission {
  serviceCode: string;
  description: string;
  attributes: Record<string, string | string[]>;
  lat: number;
  lng: number;
  mediaUrl: string;
  /** Null for an anonymous report. */
  reporter: { email: string; displayName: string | null; phone: string | null } | null;
}

export function encodeSubmissionForm(submission: CitySubmission, apiKey?: string): URLSearchParams {
  const { reporter } = submission;
  const [firstName, ...lastNames] = reporter?.displayName?.split(/\s+/) ?? [];
  const fields = {
    api_key: apiKey,
    service_code: submission.serviceCode,
    lat: String(submission.lat),
    long: String(submission.lng),
    description: submission.description,
    media_url: submission.mediaUrl,
    email: reporter?.email,
    first_name: firstName,
    last_name: lastNames.join(' '),
    phone: reporter?.phone,
  };

  const form = new URLSearchParams();
  for (const [name, value] of Object.entries(fields)) {
    if (value) form.append(name, value);
  }
  for (const [code, value] of Object.entries(submission.attributes)) {
    if (typeof value === 'string') {
      form.append(`attribute[${code}]`, value);
    } else {
      for (const key of value) form.append(`attribute[${code}][]`, key);
    }
  }
  return form;
}
