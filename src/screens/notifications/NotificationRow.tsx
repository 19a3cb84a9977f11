import { Pressable, View } from 'react-native';
import { Card, IconSquare, Text } from '../../components';
import { formatTime } from '../../domain/formatDate';
import type { Notification } from '../../services/generated';
import { NOTIFICATION_APPEARANCES } from './notificationAppearance';

interface NotificationRowProps {
  notification: Notification;
  /** Given when the notification belongs to a site other than the current one. */
  siteName?: string;
  onOpen(): void;
  onMarkRead(): void;
}

export function NotificationRow({
  notification,
  siteName,
  onOpen,
  onMarkRead,
}: NotificationRowProps) {
  const { title, body, read, type, createdAt } = notification;
  const origin = [formatTime(createdAt), siteName].filter(Boolean).join(' · ');
  return (
    <Card hasPadding={false}>
      <Pressable
        role="button"
        aria-label={`${read ? '' : 'Unread: '}${title}, ${body}, ${origin}`}
        onPress={() => onOpen()}
        className="flex-row gap-3 py-3.5 pl-4 pr-11 active:bg-raised"
      >
        <IconSquare {...NOTIFICATION_APPEARANCES[type]} />
        <View className="flex-1 gap-0.5">
          <Text variant={read ? 'body' : 'strong'} numberOfLines={3}>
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
          onPress={() => onMarkRead()}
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
