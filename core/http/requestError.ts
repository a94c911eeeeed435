export type RequestErrorKind =
  | 'network'
  | 'timeout'
  | 'rateLimited'
  /** The service answered with an error, in the HTTP status or in the body. */
  | 'service'
  | 'malformed';

/** A failed request. `message` contains no URL, coordinates or account name, so it can be logged. */
export class RequestError extends Error {
  readonly kind: RequestErrorKind;
  readonly status: number | null;

  constructor(kind: RequestErrorKind, message: string, status: number | null = null) {
    super(message);
    this.name = 'RequestError';
    this.kind = kind;
    this.status = status;
  }
}
