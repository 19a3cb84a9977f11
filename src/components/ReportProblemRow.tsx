import { useNavigation } from '@react-navigation/native';
import type { TicketPrefill } from '../domain/ticketPrefill';
import { ListRow } from './ListRow';

interface ReportProblemRowProps {
  recordName: 'order' | 'shipment' | 'invoice';
  prefill: TicketPrefill;
}

export function ReportProblemRow({ recordName, prefill }: ReportProblemRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="lifebuoy"
      title="Report a problem"
      subtitle={`Ask the helpdesk about this ${recordName}`}
      hasChevron
      onPress={() => navigation.navigate('NewTicket', { prefill })}
    />
  );
}
