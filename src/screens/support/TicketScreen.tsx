import { Screen } from '../../components';
import type { StackScreenProps } from '../../navigation/routes';
import { TicketThread } from './TicketThread';

export function TicketScreen({ route }: StackScreenProps<'Ticket'>) {
  const { ticketId } = route.params;
  return (
    <Screen title="Ticket">
      <TicketThread key={ticketId} ticketId={ticketId} />
    </Screen>
  );
}
