import type { PushMessageSource, PushService } from '../push';

/** No push vendor is used: messages come from the live socket while the app is open. */
export function createLivePushService(liveMessages: PushMessageSource): PushService {
  return {
    // The socket authenticates with the session token, so there is no device token to register.
    register: () => Promise.resolve(),
    onMessage: listener => liveMessages.onMessage(listener),
  };
}
