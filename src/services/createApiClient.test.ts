import { createTestClient } from '../../dev/testing/createTestClient';
import { SITE_ID } from '../../dev/testing/factories';
import { createErrorResponse, TestServer } from '../../dev/testing/TestServer';
import { isRejection } from './AppError';
import { zHealth, zPageOrderSummary, zSignOutResponse } from './generated/zod.gen';
import { REQUEST_TIMEOUT_MS } from './runWithTimeout';

const HEALTH_REQUEST = { path: '/health', schema: zHealth };
const FILE = { uri: 'file:///photo', name: 'photo', mimeType: 'image/jpeg' };
const PORTAL_PAGE = '<html>Sign in to the guest network</html>';

function setUp(response: Response | Promise<Response> = Response.json({ status: 'ok' })) {
  const server = new TestServer();
  server.setHandler('getHealth', () => response);
  return { server, ...createTestClient(server) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('request', () => {
  it('repeats a list parameter, escapes text and leaves out null', async () => {
    const { server, client } = setUp();
    const params = { siteId: SITE_ID, status: ['pending', 'failed'], search: 'a&b', cursor: null };

    await client.request({ path: '/orders', params, schema: zPageOrderSummary });

    expect(String(server.getRequests('listOrders')[0]?.query)).toBe(
      `siteId=${SITE_ID}&status=pending&status=failed&search=a%26b`,
    );
  });

  it("rejects with the server's code, status and details", async () => {
    const { client } = setUp(createErrorResponse(409, 'cart_conflict', { conflicts: [] }));

    await expect(client.request(HEALTH_REQUEST)).rejects.toMatchObject({
      code: 'cart_conflict',
      status: 409,
      details: { conflicts: [] },
    });
  });

  it.each([
    [400, true],
    [404, true],
    [409, true],
    [401, false],
    [408, false],
    [429, false],
    [500, false],
  ])('classifies status %i as a final rejection: %s', async (status, expected) => {
    const { client } = setUp(createErrorResponse(status, 'some_code'));

    expect(await client.request(HEALTH_REQUEST).catch(isRejection)).toBe(expected);
  });

  it('rejects a body that does not match the schema', async () => {
    const { client } = setUp(Response.json({ status: 'logged out' }));

    await expect(client.request(HEALTH_REQUEST)).rejects.toMatchObject({
      code: 'unexpected_response',
    });
  });

  it("does not take a captive portal's page for an empty response", async () => {
    const { client } = setUp(new Response(PORTAL_PAGE));

    await expect(
      client.request({ path: '/health', schema: zSignOutResponse }),
    ).rejects.toMatchObject({ code: 'unexpected_response' });
  });

  it("treats a captive portal's 401 as no connection, and keeps the session", async () => {
    const { client, ...reports } = setUp(new Response(PORTAL_PAGE, { status: 401 }));

    await Promise.allSettled([client.request(HEALTH_REQUEST)]);

    expect(reports.onReachabilityChange).toHaveBeenLastCalledWith(false);
    expect(reports.onUnauthorized).not.toHaveBeenCalled();
  });

  it('times out after 15 s', async () => {
    const { client } = setUp(new Promise(() => {}));

    const error = client.request(HEALTH_REQUEST).catch((reason: unknown) => reason);
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await error).toMatchObject({ code: 'timeout' });
  });

  it("reports the server's time", async () => {
    const date = new Date('2026-03-02T09:30:00Z');
    const headers = { Date: date.toUTCString() };
    const { client, onServerTime } = setUp(Response.json({ status: 'ok' }, { headers }));

    await client.request(HEALTH_REQUEST);

    expect(onServerTime).toHaveBeenCalledWith(date.getTime());
  });

  it("does not end the next user's session over the previous user's 401", async () => {
    const { client, ...reports } = setUp(createErrorResponse(401, 'invalid_token'));

    const request = client.request(HEALTH_REQUEST);
    reports.isSessionCurrent.mockReturnValue(false);

    await expect(request).rejects.toMatchObject({ code: 'session_ended' });
    expect(reports.onUnauthorized).not.toHaveBeenCalled();
  });
});

describe('upload', () => {
  /** Reports progress twice, each time just before the timeout, and then answers or stalls. */
  async function uploadSlowly({ isStalling }: { isStalling: boolean }) {
    const { client, fileTransfer } = setUp();
    fileTransfer.upload.mockImplementation(async ({ onProgress }) => {
      for (const fraction of [0.5, 1]) {
        await new Promise(resolve => setTimeout(resolve, REQUEST_TIMEOUT_MS - 1));
        onProgress(fraction);
      }
      return isStalling ? new Promise(() => {}) : { status: 200, body: '{"status":"ok"}' };
    });
    const upload = client.upload({ path: '/media', file: FILE, schema: zHealth });
    const [[outcome]] = await Promise.all([Promise.allSettled([upload]), jest.runAllTimersAsync()]);
    return { outcome, signal: fileTransfer.upload.mock.lastCall?.[0].signal };
  }

  it('may take longer than the timeout while it makes progress', async () => {
    const { outcome } = await uploadSlowly({ isStalling: false });

    expect(outcome).toMatchObject({ value: { status: 'ok' } });
  });

  it('is aborted when it stalls', async () => {
    const { outcome, signal } = await uploadSlowly({ isStalling: true });

    expect(outcome).toMatchObject({ reason: { code: 'timeout' } });
    expect(signal?.aborted).toBe(true);
  });
});

describe('download', () => {
  it('ends the session on 401', async () => {
    const { client, onUnauthorized } = setUp(createErrorResponse(401, 'invalid_token'));

    const download = client.download({ path: '/health', fileName: 'a', mimeType: 'text/plain' });

    await expect(download).rejects.toMatchObject({ status: 401 });
    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });
});
