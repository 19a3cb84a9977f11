import { closeBrowser, openBrowser } from '@swan-io/react-native-browser';
import { Linking } from 'react-native';
import { systemBrowser } from './systemBrowser';

jest.mock('@swan-io/react-native-browser', () => ({
  openBrowser: jest.fn(),
  closeBrowser: jest.fn(),
}));

const START_URL = 'https://stowline.example.com/auth/sign-on/start';
const REDIRECT_URL = 'stowline://sign-on?code=abc';

function emitLink(url: string) {
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url });
}

function emitBrowserClose() {
  jest.mocked(openBrowser).mock.lastCall?.[1]?.onClose?.();
}

beforeEach(() => {
  jest.mocked(openBrowser).mockResolvedValue();
  jest.mocked(closeBrowser).mockClear();
});

describe('openSignOn', () => {
  it('resolves with the redirect, though the browser then closes', async () => {
    const result = systemBrowser.openSignOn(START_URL);

    emitLink(REDIRECT_URL);
    emitBrowserClose();

    expect(await result).toBe(REDIRECT_URL);
  });

  it('closes the browser on the redirect', async () => {
    const result = systemBrowser.openSignOn(START_URL);

    emitLink(REDIRECT_URL);
    await result;

    expect(closeBrowser).toHaveBeenCalled();
  });

  it('resolves with null when the user closes the browser', async () => {
    const result = systemBrowser.openSignOn(START_URL);

    emitBrowserClose();

    expect(await result).toBeNull();
  });

  it('ignores other links', async () => {
    const result = systemBrowser.openSignOn(START_URL);

    emitLink('stowline://sites/1/cart');
    emitLink(REDIRECT_URL);

    expect(await result).toBe(REDIRECT_URL);
  });

  it('rejects when the browser cannot open', async () => {
    jest.mocked(openBrowser).mockRejectedValue(new Error('no_current_activity'));

    await expect(systemBrowser.openSignOn(START_URL)).rejects.toThrow('no_current_activity');
  });
});
