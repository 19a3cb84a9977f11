import {
  EmptyState,
  ListSkeleton,
  PagedList,
  QueryView,
  Screen,
  SectionTitle,
} from '../../components';
import { formatDay } from '../../domain/formatDate';
import { type DayListEntry, insertDayHeadings } from '../../domain/insertDayHeadings';
import { useSavedQuery } from '../../features/records/useSavedQuery';
import type { Notification } from '../../services/generated';
import {
  notificationsApi,
  useListNotificationsInfiniteQuery,
} from '../../services/notificationsApi';
import { NotificationRow } from './NotificationRow';
import { UnreadSummary } from './UnreadSummary';

const EMPTY_FEED = (
  <EmptyState
    icon="bell-outline"
    title="No notifications yet"
    message="Updates on orders, shipments, invoices and tickets appear here."
  />
);

function renderEntry(entry: DayListEntry<Notification>) {
  return entry.kind === 'day' ? (
    <SectionTitle title={formatDay(entry.timestamp)} />
  ) : (
    <NotificationRow notification={entry.item} />
  );
}

export function NotificationsScreen() {
  const query = useSavedQuery(
    useListNotificationsInfiniteQuery(),
    notificationsApi.endpoints.listNotifications,
    undefined,
  );

  return (
    <Screen title="Notifications" actions={null}>
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {({ pages }) => {
          const notifications = pages.flatMap(page => page.items);
          return (
            <>
              {notifications.length > 0 && (
                <UnreadSummary unreadCount={pages[0]?.unreadCount ?? 0} />
              )}
              <PagedList
                items={insertDayHeadings(notifications, notification => notification.createdAt)}
                getKey={entry => entry.key}
                getItemType={entry => entry.kind}
                renderItem={renderEntry}
                empty={EMPTY_FEED}
                onRefresh={query.refetch}
                onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
                isFetching={query.isFetching}
                isLoadingMore={query.isFetchingNextPage}
              />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
