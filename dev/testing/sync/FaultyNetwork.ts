import WebSocket from 'ws';
import type { Network, Socket, SocketListeners } from '../../../src/platform/network';

/** Decides a request's outcome. `forward` sends it to the server. */
export type Fault = (forward: () => Promise<Response>) => Promise<Response>;

/** The server handles the request, and the device never learns the answer. */
export const loseResponse: Fault = async forward => {
  await (await forward()).text();
  throw new TypeError('Network request failed');
};

/** A device's real connection to the loopback server, with faults on demand. */
export class FaultyNetwork implements Network {
  isConnected = true;
  /** The method and path of each request, such as `PUT /sites/<id>/cart`. */
  readonly requestLog: string[] = [];
  private readonly faults: { pattern: RegExp; fault: Fault }[] = [];
  private readonly sockets = new Set<WebSocket>();

  /** Applies `fault` to the next request whose method and path match `pattern`. */
  addFault(pattern: RegExp, fault: Fault): void {
    this.faults.push({ pattern, fault });
  }

  clearFaults(): void {
    this.faults.length = 0;
  }

  disconnect(): void {
    this.isConnected = false;
    this.sockets.forEach(socket => socket.terminate());
  }

  async fetch(url: string, init: RequestInit): Promise<Response> {
    if (!this.isConnected) {
      throw new TypeError('Network request failed');
    }
    const request = `${init.method} ${new URL(url).pathname}`;
    this.requestLog.push(request);
    const forward = () => fetch(url, init);
    const index = this.faults.findIndex(({ pattern }) => pattern.test(request));
    const [match] = index === -1 ? [] : this.faults.splice(index, 1);
    return match ? match.fault(forward) : forward();
  }

  openSocket(url: string, listeners: SocketListeners): Socket {
    const socket = new WebSocket(url);
    this.sockets.add(socket);
    socket.on('open', () => (this.isConnected ? listeners.onOpen() : socket.terminate()));
    socket.on('message', data => listeners.onMessage(String(data)));
    // A close event follows every error.
    socket.on('error', () => {});
    socket.on('close', code => {
      this.sockets.delete(socket);
      listeners.onClose(code);
    });
    return { send: text => socket.send(text), close: () => socket.terminate() };
  }
}
