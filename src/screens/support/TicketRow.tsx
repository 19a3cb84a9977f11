import { View } from 'react-native';
import { Card, IconSquare, StatusChip, Text } from '../../components';
import { formatRecentTime } from '../../domain/formatDate';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { TicketSummary } from '../../services/generated';
import { TICKET_CATEGORIES, TICKET_STATUSES } from './ticketAppearance';

interface TicketRowProps {
  ticket: TicketSummary;
  isSelected: boolean;
  onPress(): void;
}

export function TicketRow({ ticket, isSelected, onPress }: TicketRowProps) {
  const { subject, hasUnreadReply } = ticket;
  const isLargeText = useIsLargeText();
  const status = TICKET_STATUSES[ticket.status];
  const author = ticket.lastMessageAuthorRole === 'helpdesk' ? 'Helpdesk: ' : '';
  const preview = `${author}${ticket.lastMessagePreview.replace(/\s+/g, ' ') || 'Photo'}`;
  return (
    <Card isSelected={isSelected} onPress={onPress} className="flex-row gap-3">
      {!isLargeText && (
        <IconSquare
          icon={TICKET_CATEGORIES[ticket.category].icon}
          tone={ticket.status === 'closed' ? 'neutral' : 'primary'}
        />
      )}
      <View className="flex-1 gap-1">
        <View className={`gap-2 ${isLargeText ? 'flex-col-reverse' : 'flex-row'}`}>
          <Text variant="strong" numberOfLines={isLargeText ? 4 : 2} className="shrink grow">
            {subject}
          </Text>
          {hasUnreadReply && (
            <View className="self-start rounded-full bg-primary-fill px-2 py-0.5">
              <Text variant="chip" color="onFill">
                New reply
              </Text>
            </View>
          )}
        </View>
        <Text variant={hasUnreadReply ? 'captionStrong' : 'caption'} numberOfLines={2}>
          {preview}
        </Text>
        <View className="mt-1 flex-row flex-wrap items-center justify-between gap-2">
          <StatusChip {...status} />
          <Text variant="caption">{formatRecentTime(ticket.lastMessageAt)}</Text>
        </View>
      </View>
    </Card>
  );
}
