import { addListener, removeListener } from '@reduxjs/toolkit';
import { formatLink } from '../../domain/links';
import type { PushMessage } from '../../platform/push';
import type { Unsubscribe } from '../../platform/subscription';
import type { ApiClient } from '../../services/createApiClient';
import { zNotificationFeed } from '../../services/generated/zod.gen';
import type { AppThunk } from '../../store';
import { liveEventReceived } from '../sync/syncActions';

// One change can create several notifications, so the new one is not always the first.
const SEARCHED_NOTIFICATION_COUNT = 10;

/** Resolves with null on a failure: the notification is still in the feed and the bell's count. */
async function fetchPushMessage(
  client: ApiClient,
  notificationId: string,
): Promise<PushMessage | null> {
  const params = { limit: SEARCHED_NOTIFICATION_COUNT };
  const feed = await client
    .request({ path: '/notifications', params, schema: zNotificationFeed })
    .catch(() => null);
  const notification = feed?.items.find(item => item.id === notificationId);
  return notification
    ? { title: notification.title, url: formatLink(notification), notificationId }
    : null;
}

/** Calls `listener` with each notification that the live socket announces. */
export function subscribeToLiveMessages(
  listener: (message: PushMessage) => void,
): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { getApiClient }) => {
    const subscription = {
      actionCreator: liveEventReceived,
      async effect({ payload: event }: ReturnType<typeof liveEventReceived>) {
        if (event.type === 'notification.created') {
          const message = await fetchPushMessage(getApiClient(), event.notificationId);
          if (message !== null) {
            listener(message);
          }
        }
      },
    };
    dispatch(addListener(subscription));
    return () => dispatch(removeListener(subscription));
  };
}
