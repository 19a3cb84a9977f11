/** The serializable form of an error, as kept in the store and in queue entries. */
export interface Failure {
  code: string;
  /** The HTTP status if the server answered with its error body, otherwise null. */
  status: number | null;
  details: Record<string, unknown>;
}

/** An error with a `code` that `getErrorMessage` can put into the user's words. */
export class AppError extends Error implements Failure {
  readonly code: string;
  readonly status: number | null;
  readonly details: Record<string, unknown>;

  constructor(code: string, message: string, response?: Omit<Failure, 'code'>) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.status = response?.status ?? null;
    this.details = response?.details ?? {};
  }
}

const CONNECTION_FAILURE_CODES = ['network_unreachable', 'timeout', 'unexpected_response'];
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

function hasCode(error: unknown): error is Pick<Failure, 'code'> & Partial<Failure> {
  return (
    typeof error === 'object' && error !== null && 'code' in error && typeof error.code === 'string'
  );
}

export function toFailure(error: unknown): Failure {
  return hasCode(error)
    ? { code: error.code, status: error.status ?? null, details: error.details ?? {} }
    : { code: 'unknown', status: null, details: {} };
}

/** True if no answer came from the server: no network, a timeout or a captive portal. */
export function isConnectionFailure(error: unknown): boolean {
  return CONNECTION_FAILURE_CODES.includes(toFailure(error).code);
}

/** True if the server refused the request, so that sending it again would not help. */
export function isRejection(error: unknown): boolean {
  const { status } = toFailure(error);
  return status !== null && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}
