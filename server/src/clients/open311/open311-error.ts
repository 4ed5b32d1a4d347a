export class Open311Error extends Error {
  constructor(
    readonly code: 'timeout' | 'unexpected_status' | 'unreadable_body' | 'repeated_page',
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }
}
