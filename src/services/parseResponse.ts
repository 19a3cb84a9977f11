import type { ZodType } from 'zod';
import type { TextResponse } from '../platform/files';
import { AppError } from './AppError';
import { zErrorResponse } from './generated/zod.gen';

const NO_CONTENT_STATUS = 204;

/** Returns undefined if `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

// A captive portal or a proxy can answer with any status, so only the body identifies the server.
function createUnexpectedResponseError(status: number, cause: string): AppError {
  return new AppError('unexpected_response', `Unexpected body with status ${status}: ${cause}`);
}

export function parseErrorResponse({ status, body }: TextResponse): AppError {
  const { data, error } = zErrorResponse.safeParse(parseJson(body));
  return data
    ? new AppError(data.code, data.message, { status, details: data.details })
    : createUnexpectedResponseError(status, error.message);
}

/** Returns the body of a successful response that matches `schema`, and throws otherwise. */
export function parseResponse<Result>(response: TextResponse, schema: ZodType<Result>): Result {
  if (response.status >= 400) {
    throw parseErrorResponse(response);
  }
  const body =
    response.status === NO_CONTENT_STATUS ? undefined : (parseJson(response.body) ?? response.body);
  const result = schema.safeParse(body);
  if (!result.success) {
    throw createUnexpectedResponseError(response.status, result.error.message);
  }
  return result.data;
}
