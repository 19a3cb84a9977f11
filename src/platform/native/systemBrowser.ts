import { closeBrowser, openBrowser } from '@swan-io/react-native-browser';
import { Linking, type EventSubscription } from 'react-native';
import type { SystemBrowser } from '../browser';

const SIGN_ON_REDIRECT_URL = 'stowline://sign-on';

export const systemBrowser: SystemBrowser = {
  signOnRedirectUrl: SIGN_ON_REDIRECT_URL,

  async openSignOn(url) {
    let subscription: EventSubscription | undefined;
    try {
      // On both platforms the redirect arrives before onClose, so onClose alone is a cancellation.
      return await new Promise<string | null>((resolve, reject) => {
        subscription = Linking.addEventListener('url', ({ url: redirectUrl }) => {
          if (redirectUrl.startsWith(SIGN_ON_REDIRECT_URL)) {
            resolve(redirectUrl);
            closeBrowser();
          }
        });
        openBrowser(url, { dismissButtonStyle: 'cancel', onClose: () => resolve(null) }).catch(
          reject,
        );
      });
    } finally {
      subscription?.remove();
    }
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },
};
