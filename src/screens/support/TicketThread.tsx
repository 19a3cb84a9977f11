import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { DetailSkeleton, QueryView, StatusChip, Text } from '../../components';
import { announce } from '../../components/announce';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { Ticket } from '../../services/generated';
import { useGetTicketQuery, useMarkTicketReadMutation } from '../../services/ticketsApi';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { TICKET_STATUSES } from './ticketAppearance';

const NOT_FOUND = {
  title: 'This ticket is no longer available',
  message: 'It was removed, or you no longer have access to its site.',
};

function useReadReceipt({ id, hasUnreadReply, lastMessageAt, lastMessagePreview }: Ticket) {
  const isFocused = useIsFocused();
  const [markTicketRead] = useMarkTicketReadMutation();
  useEffect(() => {
    if (isFocused && hasUnreadReply) {
      announce(`Helpdesk: ${lastMessagePreview || 'Photo'}`);
      markTicketRead(id);
    }
    // `lastMessageAt` repeats this for a reply that arrives before the marker has cleared.
  }, [id, hasUnreadReply, lastMessageAt, lastMessagePreview, isFocused, markTicketRead]);
}

function Conversation({ ticket, onRefresh }: { ticket: Ticket; onRefresh(): unknown }) {
  const bottomInset = useBottomInset();
  useReadReceipt(ticket);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      // The keyboard covers the composer's padding for the home bar.
      keyboardVerticalOffset={-bottomInset}
      style={styles.container}
    >
      <View className="flex-row items-center gap-3 border-b border-card-border bg-card px-4 py-3">
        <Text role="heading" variant="strong" numberOfLines={2} className="flex-1">
          {ticket.subject}
        </Text>
        <View className="max-w-[45%]">
          <StatusChip {...TICKET_STATUSES[ticket.status]} />
        </View>
      </View>
      <MessageList ticket={ticket} onRefresh={onRefresh} />
      <MessageComposer ticketId={ticket.id} />
    </KeyboardAvoidingView>
  );
}

export function TicketThread({ ticketId }: { ticketId: string }) {
  const query = useGetTicketQuery(ticketId);
  return (
    <QueryView query={query} skeleton={<DetailSkeleton />} notFound={NOT_FOUND}>
      {ticket => <Conversation ticket={ticket} onRefresh={query.refetch} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
