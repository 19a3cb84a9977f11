import { Button, EdgeBar, Text } from '../../components';
import { announce } from '../../components/announce';
import { formatQuantity } from '../../domain/formatQuantity';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useMarkAllNotificationsReadMutation } from '../../services/notificationsApi';

export function UnreadSummary({ unreadCount }: { unreadCount: number }) {
  const [requestMarkAllRead] = useMarkAllNotificationsReadMutation();
  const [markAllRead, isMarking] = useAsyncAction(async () => {
    await requestMarkAllRead().unwrap();
    announce('All notifications marked as read');
  });
  return (
    <EdgeBar
      edge="top"
      className="min-h-14 flex-row flex-wrap content-center items-center justify-between gap-x-4 px-4 py-1"
    >
      <Text variant="strong" className="py-1">
        {unreadCount > 0 ? `${formatQuantity(unreadCount)} unread` : "You're all caught up"}
      </Text>
      {unreadCount > 0 && (
        <Button
          label="Mark all as read"
          icon="check-all"
          variant="text"
          size="medium"
          className="-mx-4"
          isLoading={isMarking}
          onPress={markAllRead}
        />
      )}
    </EdgeBar>
  );
}
