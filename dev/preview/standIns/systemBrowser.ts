import type { SystemBrowser } from '../../../src/platform/browser';
import { SIGN_ON_PATH } from '../settings';

const POLL_INTERVAL_MS = 200;

/** public/sign-on.html posts its own URL to this window. */
function waitForRedirect(popup: Window): Promise<string | null> {
  return new Promise(resolve => {
    function finish(redirectedUrl: string | null): void {
      clearInterval(timer);
      window.removeEventListener('message', handleMessage);
      popup.close();
      resolve(redirectedUrl);
    }
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === popup && event.origin === window.location.origin) {
        finish(event.data);
      }
    }
    // No event reports that the user closed a window of another origin.
    const timer = setInterval(() => popup.closed && finish(null), POLL_INTERVAL_MS);
    window.addEventListener('message', handleMessage);
  });
}

export const systemBrowser: SystemBrowser = {
  signOnRedirectUrl: window.location.origin + SIGN_ON_PATH,
  async openSignOn(url) {
    const popup = window.open(url, 'sign-on', 'popup,width=440,height=720');
    if (!popup) {
      throw new Error('The browser blocked the sign-on popup');
    }
    return waitForRedirect(popup);
  },
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
};
