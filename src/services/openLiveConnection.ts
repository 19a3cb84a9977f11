import type { Network, Socket } from '../platform/network';
import type { AuthenticateFrame, LiveEvent } from './generated';
import { zLiveEvent } from './generated/zod.gen';
import { getBackoffDelay } from './getBackoffDelay';
import { parseJson } from './parseResponse';
import { REQUEST_TIMEOUT_MS } from './runWithTimeout';

/** The server sends a heartbeat after 20 s of silence, so this allows for one to be missed. */
export const SILENCE_TIMEOUT_MS = 45_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;
const SITE_NOT_FOUND_CLOSE_CODE = 4404;

interface LiveConnectionOptions {
  network: Network;
  serverUrl: string;
  token: string;
  siteId: string;
  onEvent(event: LiveEvent): void;
  onUnauthorized(): void;
  onSiteNotFound(): void;
  onInterrupted(): void;
}

export interface LiveConnection {
  /** Skips the rest of the backoff delay, if the connection is waiting to be reopened. */
  retryNow(): void;
  close(): void;
}

/** Keeps a socket to `/live` open until `close` is called or the token is refused. */
export function openLiveConnection(options: LiveConnectionOptions): LiveConnection {
  const url = `${options.serverUrl.replace(/^http/, 'ws')}/live?siteId=${options.siteId}`;
  let socket: Socket | null = null;
  // The silence timeout while there is a socket, and the backoff delay while there is none.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  function startTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket() {
    clearTimeout(timer);
    const closedSocket = socket;
    socket = null;
    closedSocket?.close();
  }

  function handleClose(code?: number) {
    closeSocket();
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      options.onUnauthorized();
      return;
    }
    startTimer(openSocket, getBackoffDelay(failureCount));
    failureCount += 1;
    if (code === SITE_NOT_FOUND_CLOSE_CODE) {
      options.onSiteNotFound();
    } else {
      options.onInterrupted();
    }
  }

  function handleMessage(text: string) {
    failureCount = 0;
    startTimer(handleClose, SILENCE_TIMEOUT_MS);
    // A newer server may send event types that this version does not know.
    const event = zLiveEvent.safeParse(parseJson(text)).data;
    if (event) {
      options.onEvent(event);
    }
  }

  function openSocket() {
    const frame: AuthenticateFrame = { type: 'authenticate', token: options.token };
    // A socket that was given up can still report events, which must not affect its successor.
    const newSocket: Socket = options.network.openSocket(url, {
      onOpen: () => socket === newSocket && newSocket.send(JSON.stringify(frame)),
      onMessage: text => socket === newSocket && handleMessage(text),
      onClose: code => socket === newSocket && handleClose(code),
    });
    socket = newSocket;
    startTimer(handleClose, REQUEST_TIMEOUT_MS);
  }

  openSocket();
  return {
    retryNow() {
      if (socket === null && !isClosed) {
        openSocket();
      }
    },
    close() {
      isClosed = true;
      closeSocket();
    },
  };
}
