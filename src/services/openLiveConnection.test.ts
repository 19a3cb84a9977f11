import type { SocketListeners } from '../platform/network';
import { openLiveConnection, SILENCE_TIMEOUT_MS } from './openLiveConnection';

const ABNORMAL_CLOSURE = 1006;
const HEARTBEAT = '{"type":"heartbeat"}';

function setUp() {
  const sockets: (SocketListeners & { url: string; send: jest.Mock; close: jest.Mock })[] = [];
  const callbacks = {
    onEvent: jest.fn(),
    onUnauthorized: jest.fn(),
    onSiteNotFound: jest.fn(),
    onInterrupted: jest.fn(),
  };
  const connection = openLiveConnection({
    network: {
      fetch: jest.fn(),
      openSocket(url, listeners) {
        const socket = { url, ...listeners, send: jest.fn(), close: jest.fn() };
        sockets.push(socket);
        return socket;
      },
    },
    serverUrl: 'https://stowline.example.com',
    token: 'secret',
    siteId: 'site-1',
    ...callbacks,
  });
  return { connection, sockets, firstSocket: sockets[0]!, ...callbacks };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('openLiveConnection', () => {
  it('sends the token in the first frame, not in the URL', () => {
    const { firstSocket } = setUp();

    firstSocket.onOpen();

    expect(firstSocket.url).toBe('wss://stowline.example.com/live?siteId=site-1');
    expect(firstSocket.send).toHaveBeenCalledWith('{"type":"authenticate","token":"secret"}');
  });

  it('passes on known events only', () => {
    const { firstSocket, onEvent } = setUp();

    ['{"type":"robot.arrived"}', 'not JSON', HEARTBEAT].forEach(firstSocket.onMessage);

    expect(onEvent.mock.calls).toEqual([[{ type: 'heartbeat' }]]);
  });

  it.each([
    [0, [500, 1_000, 2_000, 4_000, 8_000, 15_000, 15_000]],
    [1, [1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]],
  ])('doubles its delay up to a limit, with jitter %i', (jitter, expectedDelays) => {
    jest.spyOn(Math, 'random').mockReturnValue(jitter);
    const { sockets } = setUp();

    const delays = expectedDelays.map(() => {
      const closedAt = Date.now();
      sockets.at(-1)?.onClose(ABNORMAL_CLOSURE);
      jest.advanceTimersToNextTimer();
      return Date.now() - closedAt;
    });

    expect(delays).toEqual(expectedDelays);
  });

  it('keeps a socket that sends heartbeats', () => {
    const { firstSocket } = setUp();

    for (let count = 0; count < 5; count += 1) {
      firstSocket.onMessage(HEARTBEAT);
      jest.advanceTimersByTime(20_000);
    }

    expect(firstSocket.close).not.toHaveBeenCalled();
  });

  it('replaces a socket that has gone silent', () => {
    const { firstSocket, sockets } = setUp();
    firstSocket.onMessage(HEARTBEAT);

    jest.advanceTimersByTime(SILENCE_TIMEOUT_MS + 1_000);

    expect(firstSocket.close).toHaveBeenCalled();
    expect(sockets).toHaveLength(2);
  });

  it('ignores a late close event of a replaced socket', () => {
    const { connection, firstSocket, sockets } = setUp();
    firstSocket.onClose(ABNORMAL_CLOSURE);
    connection.retryNow();

    firstSocket.onClose(ABNORMAL_CLOSURE);

    expect(sockets[1]?.close).not.toHaveBeenCalled();
  });

  it('stops when the token is refused', () => {
    const { firstSocket, onUnauthorized } = setUp();

    firstSocket.onClose(4401);

    expect(onUnauthorized).toHaveBeenCalled();
    expect(jest.getTimerCount()).toBe(0);
  });

  it('stays closed after close', () => {
    const { connection, sockets } = setUp();

    connection.close();
    connection.retryNow();
    jest.runAllTimers();

    expect(sockets).toHaveLength(1);
  });
});
