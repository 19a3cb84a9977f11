import { Pressable, View } from 'react-native';
import { Card, IconSquare, Text } from '../../components';
import { formatTime } from '../../domain/formatDate';
import { selectCurrentSiteId, selectSites } from '../../features/sites/sitesSlice';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOpenTarget } from '../../navigation/links/TargetContext';
import type { Notification } from '../../services/generated';
import { useMarkNotificationReadMutation } from '../../services/notificationsApi';
import { NOTIFICATION_APPEARANCES } from './notificationAppearance';

function useOtherSiteName(siteId: string): string | undefined {
  return useAppSelector(state =>
    siteId === selectCurrentSiteId(state)
      ? undefined
      : selectSites(state).find(site => site.id === siteId)?.name,
  );
}

export function NotificationRow({ notification }: { notification: Notification }) {
  const { id, siteId, title, body, read, type, createdAt } = notification;
  const isLargeText = useIsLargeText();
  const openTarget = useOpenTarget();
  const [requestMarkRead] = useMarkNotificationReadMutation();
  const [markRead] = useAsyncAction(() => requestMarkRead(id).unwrap());
  const origin = [formatTime(createdAt), useOtherSiteName(siteId)].filter(Boolean).join(' · ');

  function openNotification() {
    if (!read) {
      // The target opens even if this fails; the notification then stays unread.
      requestMarkRead(id);
    }
    openTarget(notification);
  }

  return (
    <Card hasPadding={false}>
      <Pressable
        role="button"
        aria-label={`${read ? '' : 'Unread: '}${title}, ${body}, ${origin}`}
        onPress={openNotification}
        className="flex-row gap-3 py-3.5 pl-4 pr-11 active:bg-raised"
      >
        {!isLargeText && <IconSquare {...NOTIFICATION_APPEARANCES[type]} />}
        <View className="flex-1 gap-0.5">
          <Text variant={read ? 'body' : 'strong'} numberOfLines={isLargeText ? 5 : 3}>
            {title}
          </Text>
          <Text variant="caption" color={read ? 'secondaryText' : 'text'} numberOfLines={2}>
            {body}
          </Text>
          <Text variant="caption">{origin}</Text>
        </View>
      </Pressable>
      {!read && (
        <Pressable
          role="button"
          aria-label={`Mark as read: ${title}`}
          onPress={() => markRead()}
          className="absolute right-0 top-0 h-12 w-12 items-center justify-center active:opacity-70"
        >
          <View className="h-6 w-6 items-center justify-center rounded-full bg-primary-tint">
            <View className="h-3 w-3 rounded-full bg-primary" />
          </View>
        </Pressable>
      )}
    </Card>
  );
}
