import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import { type AddressInfo, createServer, type Server } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

// Browsers refuse some ports below this one.
const FIRST_CANDIDATE_PORT = 10_100;
const FIRST_EPHEMERAL_PORT = 32_768;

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

export async function isPortFree(port: number): Promise<boolean> {
  const server = createServer();
  try {
    await listenOnLoopback(server, port);
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

/**
 * A TCP port stays free until its server has started, so parallel test workers could choose the
 * same one. Each therefore holds the UDP port of that number as a lock, until its process ends.
 */
async function reservePort(port: number): Promise<boolean> {
  const lock = createSocket('udp4').unref();
  try {
    await once(lock.bind(port, LOOPBACK_ADDRESS), 'listening');
    return true;
  } catch {
    lock.close();
    return false;
  }
}

/** Finds a port for a server that starts later, so it avoids those that the system hands out. */
export async function findFreePort(): Promise<number> {
  const port = randomInt(FIRST_CANDIDATE_PORT, FIRST_EPHEMERAL_PORT);
  return (await reservePort(port)) && (await isPortFree(port)) ? port : findFreePort();
}
