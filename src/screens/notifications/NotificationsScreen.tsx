import { View } from 'react-native';
import {
  Button,
  EmptyState,
  ListSkeleton,
  PagedList,
  QueryView,
  Screen,
  SectionTitle,
  Text,
} from '../../components';
import { formatDay } from '../../domain/formatDate';
import { formatQuantity } from '../../domain/formatQuantity';
import { type DayListEntry, insertDayHeadings } from '../../domain/insertDayHeadings';
import { useSavedQuery } from '../../features/records/useSavedQuery';
import { selectCurrentSiteId, selectSites } from '../../features/sites/sitesSlice';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useToast } from '../../hooks/useToast';
import { useOpenTarget } from '../../navigation/links/TargetContext';
import { getErrorMessage } from '../../services/errorMessages';
import type { Notification } from '../../services/generated';
import {
  notificationsApi,
  useListNotificationsInfiniteQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
} from '../../services/notificationsApi';
import { NotificationRow } from './NotificationRow';

const EMPTY_FEED = (
  <EmptyState
    icon="bell-outline"
    title="No notifications yet"
    message="Updates on orders, shipments, invoices and tickets appear here."
  />
);

export function NotificationsScreen() {
  const sites = useAppSelector(selectSites);
  const currentSiteId = useAppSelector(selectCurrentSiteId);
  const showToast = useToast();
  const openTarget = useOpenTarget();
  const [markRead] = useMarkNotificationReadMutation();
  const [markAllRead, markAllState] = useMarkAllNotificationsReadMutation();
  const liveQuery = useListNotificationsInfiniteQuery();
  const query = useSavedQuery(liveQuery, notificationsApi.endpoints.listNotifications, undefined);

  function showError(error: unknown) {
    showToast({ tone: 'danger', message: getErrorMessage(error) });
  }

  function openNotification(notification: Notification) {
    if (!notification.read) {
      // The target opens even if this fails; the notification then stays unread.
      markRead(notification.id);
    }
    openTarget(notification);
  }

  function renderEntry(entry: DayListEntry<Notification>) {
    if (entry.kind === 'day') {
      return <SectionTitle title={formatDay(entry.timestamp)} />;
    }
    const { id, siteId } = entry.item;
    return (
      <NotificationRow
        notification={entry.item}
        siteName={
          siteId === currentSiteId ? undefined : sites.find(site => site.id === siteId)?.name
        }
        onOpen={() => openNotification(entry.item)}
        onMarkRead={() => markRead(id).unwrap().catch(showError)}
      />
    );
  }

  function renderSummary(unreadCount: number) {
    return (
      <View className="border-b border-card-border bg-card">
        <View className="min-h-14 w-full max-w-content flex-row flex-wrap items-center justify-between self-center pl-4">
          <Text variant="strong" aria-live="polite">
            {unreadCount > 0 ? `${formatQuantity(unreadCount)} unread` : "You're all caught up"}
          </Text>
          {unreadCount > 0 && (
            <Button
              label="Mark all as read"
              icon="check-all"
              variant="text"
              size="medium"
              isLoading={markAllState.isLoading}
              onPress={() => markAllRead().unwrap().catch(showError)}
            />
          )}
        </View>
      </View>
    );
  }

  return (
    <Screen title="Notifications" actions={null}>
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {({ pages }) => {
          const notifications = pages.flatMap(page => page.items);
          return (
            <>
              {notifications.length > 0 && renderSummary(pages[0]?.unreadCount ?? 0)}
              <PagedList
                items={insertDayHeadings(notifications, notification => notification.createdAt)}
                getKey={entry => entry.key}
                getItemType={entry => entry.kind}
                renderItem={renderEntry}
                empty={EMPTY_FEED}
                onRefresh={query.refetch}
                onEndReached={liveQuery.hasNextPage ? liveQuery.fetchNextPage : undefined}
                isLoadingMore={liveQuery.isFetchingNextPage}
              />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
