import { View } from 'react-native';
import { ActionBar, Button, Screen, SplitView } from '../../components';
import { FilteredList } from '../../components/FilteredList';
import { useListFilter } from '../../hooks/useListFilter';
import { useSplitSelection } from '../../hooks/useSplitSelection';
import type { StackScreenProps } from '../../navigation/routes';
import type { TicketStatus } from '../../services/generated';
import { useListTicketsInfiniteQuery } from '../../services/ticketsApi';
import { TICKET_STATUSES } from './ticketAppearance';
import { TicketRow } from './TicketRow';
import { TicketThread } from './TicketThread';

export function SupportScreen({ navigation }: StackScreenProps<'Support'>) {
  const { selectedId, onSelect } = useSplitSelection(ticketId =>
    navigation.navigate('Ticket', { ticketId }),
  );
  const { filter, setFilter, queryArgument } = useListFilter<TicketStatus>();
  const query = useListTicketsInfiniteQuery(queryArgument);

  const list = (
    <View className="flex-1">
      <FilteredList
        itemName="tickets"
        searchPlaceholder="Subject or order number"
        statuses={TICKET_STATUSES}
        filter={filter}
        onFilterChange={setFilter}
        query={query}
        renderItem={ticket => (
          <TicketRow
            ticket={ticket}
            isSelected={ticket.id === selectedId}
            onPress={() => onSelect(ticket.id)}
          />
        )}
        emptyState={{
          icon: 'lifebuoy',
          title: 'No tickets yet',
          message: 'Ask the helpdesk about an order, a quote or a product.',
        }}
      />
      <ActionBar>
        <Button label="New ticket" icon="plus" onPress={() => navigation.navigate('NewTicket')} />
      </ActionBar>
    </View>
  );

  return (
    <Screen title="Support">
      <SplitView
        list={list}
        detail={selectedId && <TicketThread key={selectedId} ticketId={selectedId} />}
        placeholder={{
          icon: 'forum-outline',
          title: 'No ticket selected',
          message: 'Choose a ticket to read the conversation.',
        }}
      />
    </Screen>
  );
}
