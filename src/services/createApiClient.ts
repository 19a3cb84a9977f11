import type { ZodType } from 'zod';
import type { DownloadRequest, LocalFile } from '../platform/files';
import type { Services } from '../platform/services';
import { AppError, isConnectionFailure, toFailure } from './AppError';
import { parseErrorResponse, parseResponse } from './parseResponse';
import { runWithTimeout } from './runWithTimeout';

type QueryValue = string | number | boolean;
type QueryParameters = Record<string, QueryValue | readonly QueryValue[] | null | undefined>;

export interface ApiRequest<Result = unknown> {
  path: string;
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  params?: QueryParameters;
  body?: unknown;
  schema: ZodType<Result>;
}

interface Transfer {
  path: string;
  params?: QueryParameters;
  onProgress?(fraction: number): void;
}

/** Every method rejects with an `AppError`. */
export interface ApiClient {
  request<Result>(request: ApiRequest<Result>): Promise<Result>;
  upload<Result>(upload: Transfer & { file: LocalFile; schema: ZodType<Result> }): Promise<Result>;
  download(download: Transfer & { fileName: string; mimeType: string }): Promise<LocalFile>;
}

export interface ApiClientOptions extends Pick<Services, 'network' | 'fileTransfer'> {
  serverUrl: string;
  token: string | null;
  /** Once this is false, answers are dropped, so that none reaches the next user's screens. */
  isSessionCurrent(): boolean;
  onReachabilityChange(isReachable: boolean): void;
  onServerTime(serverTime: number): void;
  onUnauthorized(): void;
}

export function getAuthorizationHeaders(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

function formatQuery(params: QueryParameters = {}): string {
  const pairs = Object.entries(params).flatMap(([name, values]) =>
    [values ?? []].flat().map(value => `${name}=${encodeURIComponent(value)}`),
  );
  return pairs.length === 0 ? '' : `?${pairs.join('&')}`;
}

/** The one transport for requests, uploads and downloads, bound to one server and one token. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const { network, fileTransfer, serverUrl } = options;
  const headers = getAuthorizationHeaders(options.token);

  function requireCurrentSession() {
    if (!options.isSessionCurrent()) {
      throw new AppError('session_ended', 'The session that made the request has ended');
    }
  }

  async function reportOutcome<Result>(exchange: () => Promise<Result>): Promise<Result> {
    requireCurrentSession();
    let result: Result;
    try {
      result = await exchange();
    } catch (error) {
      requireCurrentSession();
      options.onReachabilityChange(!isConnectionFailure(error));
      if (toFailure(error).status === 401) {
        options.onUnauthorized();
      }
      throw error;
    }
    requireCurrentSession();
    options.onReachabilityChange(true);
    return result;
  }

  async function sendRequest<Result>(request: ApiRequest<Result>): Promise<Result> {
    const { path, params, method = 'GET', body, schema } = request;
    const url = serverUrl + path + formatQuery(params);
    const response = await runWithTimeout(url, async ({ signal }) => {
      const answer = await network.fetch(url, {
        method,
        headers: body === undefined ? headers : { ...headers, 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
        signal,
      });
      return { status: answer.status, date: answer.headers.get('Date'), body: await answer.text() };
    });
    const result = parseResponse(response, schema);
    const serverTime = Date.parse(response.date ?? '');
    if (!Number.isNaN(serverTime)) {
      options.onServerTime(serverTime);
    }
    return result;
  }

  function runTransfer<Result>(
    { path, params, onProgress }: Transfer,
    start: (request: Omit<DownloadRequest, 'fileName' | 'mimeType'>) => Promise<Result>,
  ): Promise<Result> {
    const url = serverUrl + path + formatQuery(params);
    return runWithTimeout(url, ({ signal, restartTimer }) =>
      start({
        url,
        headers,
        signal,
        onProgress(fraction) {
          restartTimer();
          onProgress?.(fraction);
        },
      }),
    );
  }

  return {
    request: request => reportOutcome(() => sendRequest(request)),

    upload: ({ file, schema, ...transfer }) =>
      reportOutcome(async () => {
        const response = await runTransfer(transfer, request =>
          fileTransfer.upload({ ...request, fieldName: 'file', file }),
        );
        return parseResponse(response, schema);
      }),

    download: ({ fileName, mimeType, ...transfer }) =>
      reportOutcome(async () => {
        const result = await runTransfer(transfer, request =>
          fileTransfer.download({ ...request, fileName, mimeType }),
        );
        if ('errorResponse' in result) {
          throw parseErrorResponse(result.errorResponse);
        }
        return result.file;
      }),
  };
}
