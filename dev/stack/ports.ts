import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import { type AddressInfo, createServer, type Server } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export function getLocalUrl(port: number): string {
  return `http://${LOOPBACK_ADDRESS}:${port}`;
}

/** Resolves with the port in use. With `port` 0, the system chooses a free one. */
export async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function closeHttpServer(server: HttpServer): Promise<void> {
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
}

/** Resolves with `port`, or any free port if it is omitted. Rejects if `port` is in use. */
export async function findFreePort(port = 0): Promise<number> {
  const server = createServer();
  const freePort = await listenOnLoopback(server, port);
  await once(server.close(), 'close');
  return freePort;
}
