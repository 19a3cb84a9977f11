import { Linking } from 'react-native';
import type { IncomingLinks } from '../links';

export const incomingLinks: IncomingLinks = {
  getLaunchUrl: () => Linking.getInitialURL(),

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
