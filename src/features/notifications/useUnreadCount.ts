import { notificationsApi } from '../../services/notificationsApi';
import { useSavedQuery } from '../records/useSavedQuery';

export function useUnreadCount(): number {
  // Every screen has the bell, and live events keep the count current, so a mount needs no request.
  const query = notificationsApi.useGetUnreadCountQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  return useSavedQuery(query, notificationsApi.endpoints.getUnreadCount, undefined).data ?? 0;
}
