import type { Network } from '../network';

/** The close code for a connection that ended without a close frame (RFC 6455). */
const ABNORMAL_CLOSURE_CODE = 1006;

export const network: Network = {
  fetch: (url, init) => fetch(url, init),

  openSocket(url, listeners) {
    const socket = new WebSocket(url);
    socket.onopen = () => listeners.onOpen();
    socket.onmessage = event => listeners.onMessage(String(event.data));
    // React Native follows every error event with a close event.
    socket.onclose = event => listeners.onClose(event.code ?? ABNORMAL_CLOSURE_CODE);
    return { send: text => socket.send(text), close: () => socket.close() };
  },
};
