import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { QueryView } from '../../components';
import { announce } from '../../components/announce';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { Ticket } from '../../services/generated';
import { useGetTicketQuery, useMarkTicketReadMutation } from '../../services/ticketsApi';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { ThreadHeader } from './ThreadHeader';
import { ThreadSkeleton } from './ThreadSkeleton';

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
      <ThreadHeader ticket={ticket} />
      <MessageList ticket={ticket} onRefresh={onRefresh} />
      <MessageComposer ticketId={ticket.id} />
    </KeyboardAvoidingView>
  );
}

export function TicketThread({ ticketId }: { ticketId: string }) {
  const query = useGetTicketQuery(ticketId);
  return (
    <QueryView query={query} skeleton={<ThreadSkeleton />} notFound={NOT_FOUND}>
      {ticket => <Conversation ticket={ticket} onRefresh={query.refetch} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
