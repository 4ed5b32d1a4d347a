const PRIVATE_PATTERNS = [
  /\b(?:file|content|ph|data|blob|https?):\S+/gi, // photos, and URLs with a query
  /\S+@\S+/g, // e-mail addresses
  /[\w+/=-]{32,}/g, // tokens, ids and base64 data
  /-?\d{1,3}\.\d{3,}/g, // coordinates
  /\+?\d[\d ()-]{8,}\d/g, // phone numbers
];

function redactText(text: string): string {
  return PRIVATE_PATTERNS.reduce((result, pattern) => result.replace(pattern, '[redacted]'), text);
}

/** A copy of `error` with only its name, redacted message and stack frames. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`A value of type ${typeof error} was thrown`);

  const redactedError = new Error(redactText(error.message));
  redactedError.name = error.name;
  redactedError.stack = error.stack?.replace(error.message, () => redactedError.message);
  return redactedError;
}
