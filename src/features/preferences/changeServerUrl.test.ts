import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { launchStore } from '../../../dev/testing/createTestStore';
import { TestServer } from '../../../dev/testing/TestServer';
import { changeServerUrl } from './changeServerUrl';
import { selectServerUrl } from './preferencesSlice';

const launchSignedOut = () => launchStore(createTestDevice(new TestServer()).services);

describe('changeServerUrl', () => {
  it.each([
    [' Parts.Example.com ', 'https://parts.example.com'],
    ['https://example.com:8443/Stowline/', 'https://example.com:8443/Stowline'],
  ])('saves %j as %s', async (text, expected) => {
    const store = await launchSignedOut();

    store.dispatch(changeServerUrl(text));

    expect(selectServerUrl(store.getState())).toBe(expected);
  });

  it.each([
    ['', 'invalid_server_url'],
    ['two words', 'invalid_server_url'],
    ['ftp://example.com', 'invalid_server_url'],
    ['https://user@example.com', 'invalid_server_url'],
    ['HTTP://example.com', 'insecure_server_url'],
  ])('refuses %j in a release build with %s', async (text, code) => {
    const store = await launchSignedOut();

    expect(() => store.dispatch(changeServerUrl(text))).toThrow(expect.objectContaining({ code }));
  });
});
