import type {
  Network,
  NetworkState,
  NetworkStatus,
  Socket,
  SocketListeners,
} from '../../../src/platform/network';
import { getDevice } from '../device';

const ABNORMAL_CLOSE_CODE = 1006;

const device = getDevice();
let connection = new AbortController();

function applyOfflineSwitch(): void {
  if (device.getSwitches().isOffline) {
    // The error with which React Native rejects a request that cannot be sent.
    connection.abort(new TypeError('Network request failed'));
  } else if (connection.signal.aborted) {
    connection = new AbortController();
  }
}

applyOfflineSwitch();
device.subscribeToSwitches(applyOfflineSwitch);

/** Returns a signal that aborts with `signal`, and also while the offline switch is on. */
export function createRequestSignal(signal?: AbortSignal | null): AbortSignal {
  return signal ? AbortSignal.any([signal, connection.signal]) : connection.signal;
}

function openSocket(url: string, listeners: SocketListeners): Socket {
  const signal = createRequestSignal();
  if (signal.aborted) {
    setTimeout(() => listeners.onClose(ABNORMAL_CLOSE_CODE));
    return { send() {}, close() {} };
  }

  const socket = new WebSocket(url);
  function close(): void {
    if (socket.readyState === WebSocket.CONNECTING) {
      // Browsers log a warning when a socket is closed during its handshake.
      socket.onopen = () => socket.close();
    } else {
      socket.close();
    }
  }

  signal.addEventListener('abort', close);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = event => listeners.onMessage(event.data);
  socket.onclose = event => {
    signal.removeEventListener('abort', close);
    listeners.onClose(signal.aborted ? ABNORMAL_CLOSE_CODE : event.code);
  };
  return { send: text => socket.send(text), close };
}

export const network: Network = {
  fetch: (url, init) => fetch(url, { ...init, signal: createRequestSignal(init.signal) }),
  openSocket,
};

function getNetworkState(): NetworkState {
  const isConnected = !device.getSwitches().isOffline;
  return { isConnected, isWifi: isConnected };
}

export const networkStatus: NetworkStatus = {
  getState: async () => getNetworkState(),
  subscribe: listener => device.subscribeToSwitches(() => listener(getNetworkState())),
};
