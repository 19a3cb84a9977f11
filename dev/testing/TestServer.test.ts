import { TEST_SERVER_URL } from './createTestDevice';
import { SITE_ID } from './factories';
import { TestServer } from './TestServer';

const CART_URL = `${TEST_SERVER_URL}/sites/${SITE_ID}/cart`;

it('answers a route of the OpenAPI file with the response of its operation', async () => {
  const server = new TestServer();
  server.setResponse('getCart', { revision: 7, allocations: [] });

  const response = await server.fetch(CART_URL, {});

  expect(await response.json()).toEqual({ revision: 7, allocations: [] });
});

it('reports a request body that the real server would reject', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();

  const request = new TestServer().fetch(CART_URL, { method: 'PUT', body: '{"changes": 1}' });

  await expect(request).rejects.toThrow('changes');
  expect(logError).toHaveBeenCalled();
});
