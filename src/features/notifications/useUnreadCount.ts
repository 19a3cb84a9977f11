import {
  notificationsApi,
  useListNotificationsInfiniteQuery,
} from '../../services/notificationsApi';
import { useSavedQuery } from '../records/useSavedQuery';

/** Reads the count from the feed, which keeps the feed saved for when the signal is lost. */
export function useUnreadCount(): number {
  // Every screen has the bell, and live events keep the count current, so a mount needs no request.
  const query = useListNotificationsInfiniteQuery(undefined, { refetchOnMountOrArgChange: false });
  const feed = useSavedQuery(query, notificationsApi.endpoints.listNotifications, undefined);
  return feed.data?.pages[0]?.unreadCount ?? 0;
}
