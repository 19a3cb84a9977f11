import type { Network, Socket, SocketListeners } from '../../src/platform/network';
import type { ErrorResponse, LiveEvent } from '../../src/services/generated';
import {
  findSchema,
  parseRequest,
  type ApiRequest,
  type Operation,
  type ResponseBody,
} from './apiOperations';

type Result<Name extends Operation> = ResponseBody<Name> | Response;
type Handler<Name extends Operation> = (
  request: ApiRequest<Name>,
) => Result<Name> | Promise<Result<Name>>;
type ParsedRequest = ReturnType<typeof parseRequest>;

const EMPTY_PAGE = { items: [], nextCursor: null };
const ABNORMAL_CLOSURE = 1006;

export function createErrorResponse(
  status: number,
  code: string,
  details: ErrorResponse['details'] = {},
): Response {
  const body: ErrorResponse = { code, message: `Test server error ${code}`, details };
  return Response.json(body, { status });
}

function getDefaultResult(operation: string) {
  const isList = findSchema(operation, 'Response')?.safeParse(EMPTY_PAGE).success;
  return isList ? EMPTY_PAGE : createErrorResponse(501, 'not_implemented');
}

function createResponse(result: unknown): Response {
  if (result instanceof Response) {
    return result;
  }
  return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
}

/**
 * An in-memory server with the routes of server/openapi.json and no business rules: a test sets
 * each operation's response. Until then, a list is empty and any other operation answers 501.
 */
export class TestServer implements Network {
  private isReachable = true;
  private readonly handlers = new Map<string, (request: never) => unknown>();
  private readonly requests: ParsedRequest[] = [];
  private readonly sockets = new Set<SocketListeners>();

  setHandler<Name extends Operation>(operation: Name, handler: Handler<Name>): void {
    this.handlers.set(operation, handler);
  }

  setResponse<Name extends Operation>(operation: Name, body: ResponseBody<Name>): void {
    this.handlers.set(operation, () => body);
  }

  setError(operation: Operation, ...error: Parameters<typeof createErrorResponse>): void {
    this.handlers.set(operation, () => createErrorResponse(...error));
  }

  getRequests<Name extends Operation>(operation: Name): ApiRequest<Name>[] {
    const requests: unknown[] = this.requests.filter(request => request.operation === operation);
    return requests as ApiRequest<Name>[];
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    if (!isReachable) {
      this.closeSockets(ABNORMAL_CLOSURE);
    }
  }

  get socketCount(): number {
    return this.sockets.size;
  }

  /** Sends the event to every authenticated socket. */
  emit(event: LiveEvent): void {
    this.sockets.forEach(socket => socket.onMessage(JSON.stringify(event)));
  }

  closeSockets(code: number): void {
    const sockets = [...this.sockets];
    this.sockets.clear();
    sockets.forEach(socket => socket.onClose(code));
  }

  fetch = async (url: string, init: RequestInit): Promise<Response> => {
    if (!this.isReachable) {
      throw new TypeError('Network request failed');
    }
    try {
      return createResponse(await this.handleRequest(parseRequest(url, init), init.signal));
    } catch (error) {
      if (!init.signal?.aborted) {
        // The app would take the exception for a lost connection; logging it fails the test.
        console.error(error);
      }
      throw error;
    }
  };

  openSocket = (_url: string, listeners: SocketListeners): Socket => {
    void Promise.resolve().then(() =>
      this.isReachable ? listeners.onOpen() : listeners.onClose(ABNORMAL_CLOSURE),
    );
    return {
      // The only frame that the app sends is `authenticate`.
      send: () => {
        this.sockets.add(listeners);
        const event: LiveEvent = { type: 'ready' };
        void Promise.resolve().then(() => listeners.onMessage(JSON.stringify(event)));
      },
      close: () => this.sockets.delete(listeners),
    };
  };

  private handleRequest(request: ParsedRequest, signal: RequestInit['signal']): Promise<unknown> {
    this.requests.push(request);
    const handler = this.handlers.get(request.operation);
    return new Promise((resolve, reject) => {
      signal?.addEventListener('abort', () => reject(new Error('The request was aborted')));
      // parseRequest has checked the request against the schemas of the handler's operation.
      const result = handler ? handler(request as never) : getDefaultResult(request.operation);
      Promise.resolve(result).then(resolve, reject);
    });
  }
}
