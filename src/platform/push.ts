import type { Unsubscribe } from './subscription';

export interface PushMessage {
  title: string;
  /** A `stowline://` link to the item that changed. */
  url: string;
  notificationId?: string;
}

export interface PushMessageSource {
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface PushService extends PushMessageSource {
  register(): Promise<void>;
}
