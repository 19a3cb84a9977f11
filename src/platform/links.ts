import type { Unsubscribe } from './subscription';

/** The `stowline://` links that other apps open. */
export interface IncomingLinks {
  /** The link that started the app, if one did. */
  getLaunchUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}
