import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Banner, Text } from '../../components';
import { formatDay } from '../../domain/formatDate';
import { insertDayHeadings } from '../../domain/insertDayHeadings';
import { selectUser } from '../../features/session/sessionSlice';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { Ticket } from '../../services/generated';
import { MessageBubble } from './MessageBubble';
import { RelatedRecords } from './RelatedRecords';
import { TICKET_CATEGORIES } from './ticketAppearance';

function DaySeparator({ timestamp }: { timestamp: string }) {
  return (
    <View className="flex-row items-center gap-3 py-1">
      <View className="h-px flex-1 bg-card-border" />
      <Text variant="label">{formatDay(timestamp)}</Text>
      <View className="h-px flex-1 bg-card-border" />
    </View>
  );
}

export function MessageList({ ticket, onRefresh }: { ticket: Ticket; onRefresh(): unknown }) {
  const user = useAppSelector(selectUser);
  const refreshControl = useRefreshControl(onRefresh);
  const scrollRef = useRef<ScrollView>(null);
  const showLastMessage = () => scrollRef.current?.scrollToEnd({ animated: false });

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      refreshControl={refreshControl}
      // The layout changes when the keyboard opens or the composer grows.
      onLayout={showLastMessage}
      onContentSizeChange={showLastMessage}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      className="flex-1"
      contentContainerClassName="w-full max-w-content gap-3 self-center p-4"
    >
      <Text variant="caption" className="text-center">
        {TICKET_CATEGORIES[ticket.category].label} · Opened by {ticket.createdByName}
      </Text>
      <RelatedRecords ticket={ticket} />
      {insertDayHeadings(ticket.messages, message => message.sentAt).map(entry =>
        entry.kind === 'day' ? (
          <DaySeparator key={entry.key} timestamp={entry.timestamp} />
        ) : (
          <MessageBubble
            key={entry.key}
            message={entry.item}
            isOwn={entry.item.authorRole === 'user' && entry.item.authorId === user?.id}
          />
        ),
      )}
      {ticket.status === 'closed' && (
        <Banner
          tone="neutral"
          icon="check-circle-outline"
          message="The helpdesk closed this ticket. Reply to open it again."
        />
      )}
    </ScrollView>
  );
}
