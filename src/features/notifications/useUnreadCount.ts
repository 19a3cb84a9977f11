import { unreadCountApi } from '../../services/unreadCountApi';
import { useSavedQuery } from '../records/useSavedQuery';

export function useUnreadCount(): number {
  // Every screen has the bell, and live events keep the count current, so a mount needs no request.
  const query = unreadCountApi.useGetUnreadCountQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  return useSavedQuery(query, unreadCountApi.endpoints.getUnreadCount, undefined).data ?? 0;
}
