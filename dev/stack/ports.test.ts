import crypto from 'node:crypto';
import { findFreePort } from './ports';

afterEach(() => jest.restoreAllMocks());

it('does not return a port again before its server has started', async () => {
  const firstPort = await findFreePort();
  jest.spyOn(crypto, 'randomInt').mockImplementationOnce(() => firstPort);

  expect(await findFreePort()).not.toBe(firstPort);
});
