import { formatCount } from '../domain/formatQuantity';
import { toFailure, type Failure } from './AppError';
import { zRetryDetails, zWrongCodeDetails } from './generated/zod.gen';

const FALLBACK_MESSAGE = 'Something went wrong. Try again.';
const UNREACHABLE_MESSAGE = "Can't reach the server";
const SERVER_PROBLEM_MESSAGE = 'The server is having trouble. Try again in a moment.';

function describeWrongCode(details: Failure['details']): string {
  const count = zWrongCodeDetails.safeParse(details).data?.remainingAttemptCount;
  return count
    ? `That code isn't right. ${formatCount(count, 'try', 'tries')} left.`
    : "That code isn't right. Request a new one.";
}

function describeRecentCode(details: Failure['details']): string {
  const seconds = zRetryDetails.safeParse(details).data?.retryAfterSeconds;
  const delay = seconds ? formatCount(seconds, 'second') : 'a moment';
  return `A code was just sent. You can ask for another in ${delay}.`;
}

const MESSAGES: Record<string, string | ((details: Failure['details']) => string)> = {
  // Connection and device
  network_unreachable: UNREACHABLE_MESSAGE,
  timeout: UNREACHABLE_MESSAGE,
  unexpected_response: `${UNREACHABLE_MESSAGE}. This Wi-Fi may need you to sign in first.`,
  database_unavailable: SERVER_PROBLEM_MESSAGE,
  internal_error: SERVER_PROBLEM_MESSAGE,
  rate_limited: 'Too many requests. Wait a minute and try again.',
  invalid_request: "The server couldn't accept this. Check what you entered.",
  no_storage_units: 'There are no storage units here to label.',
  too_many_labels: 'That is too many labels for one PDF. Choose a building or a module.',
  storage_full: "Couldn't save: this device's storage is full. Free up some space and try again.",
  invalid_server_url: 'Enter an address like https://stowline.example.com.',
  insecure_server_url: 'The address must start with https://.',

  // Sign-in
  account_not_found: 'No account for this email; contact your administrator.',
  account_locked: 'Too many wrong codes today. Ask your administrator to unlock your account.',
  code_recently_sent: describeRecentCode,
  wrong_code: describeWrongCode,
  code_expired: 'That code has expired. Request a new one.',
  too_many_attempts: 'Too many wrong tries. Request a new code.',
  mail_unavailable: "The code couldn't be emailed. Try again, or tell your administrator.",
  sign_on_cancelled: 'Sign-on was cancelled. Try again, or use an emailed code.',
  sign_on_failed: "Sign-on didn't finish. Try again, or use an emailed code.",
  email_not_verified: "That account's email isn't verified. Verify it, or use an emailed code.",
  invalid_token: 'Your session has ended. Sign in again.',
  session_ended: 'Your session has ended. Sign in again.',
  site_not_found: 'You no longer have access to this site. Contact your administrator.',

  // Cart and orders
  cart_has_conflicts: 'Resolve the cart conflicts before you submit.',
  cart_outdated: 'The cart has just changed. Review it and submit again.',
  order_too_large: 'This order is too large. Submit it in smaller parts.',
  already_sent: "This has already been sent, so it can't be withdrawn.",
  already_returned: 'These items have already been returned to the cart.',
  order_not_found: 'This order is no longer available.',
  product_unavailable: 'A product is no longer in the catalog.',
  product_not_found: 'This product is no longer in the catalog.',
  storage_unit_not_found: 'This storage unit is no longer in use.',
  storage_unit_unavailable: 'A storage unit is no longer in use.',

  // Photos, tickets and invoices
  file_too_large: 'A photo is larger than 10 MB. Remove it and try again.',
  unsupported_file_type: "A photo isn't a JPEG or PNG image. Remove it and try again.",
  media_not_found: 'A photo is no longer available. Remove it and try again.',
  media_storage_unavailable: "The server can't store photos right now. Tell your administrator.",
  file_not_found: 'This file is missing from the server. Tell your administrator.',
  invoice_not_found: 'This invoice is no longer available.',
  ticket_not_found: 'This ticket is no longer available.',

  // Receiving
  receipt_changed:
    "This shipment's totals changed while you were counting. Add your count only if these are different pieces.",
  note_required: 'A line is more than 10% over and needs a note.',
  shipment_not_found: 'This shipment is no longer available.',
  receipt_not_found: 'This receipt is no longer available.',
};

/** Puts any error, thrown or from a query, into the user's words. */
export function getErrorMessage(error: unknown): string {
  const { code, details } = toFailure(error);
  const message = MESSAGES[code] ?? FALLBACK_MESSAGE;
  return typeof message === 'string' ? message : message(details);
}
