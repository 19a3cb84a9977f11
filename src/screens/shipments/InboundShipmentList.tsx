import { useMemo } from 'react';
import { EmptyState, ListSkeleton, PagedList, QueryView, SectionTitle } from '../../components';
import { getArrivalGroup } from '../../domain/receiving/arrivalGroup';
import { useOpenShipments } from '../../features/shipments/useOpenShipments';
import { useNow } from '../../hooks/useNow';
import type { SplitSelection } from '../../hooks/useSplitSelection';
import { useOpenTab } from '../../navigation/useOpenTab';
import type { Shipment } from '../../services/generated';
import { ShipmentRow } from './ShipmentRow';

const REGROUP_INTERVAL_MS = 60_000;

/** In the order shown. An open shipment is 'received' while its last receipt is unsent. */
const GROUP_TITLES = {
  review: 'Needs your review',
  atDock: 'At the dock',
  overdue: 'Overdue',
  today: 'Due today',
  later: 'Later',
  received: 'Waiting to send',
};

/** Returns each group's title, followed by its shipments in the order of their ETA. */
function listItems(shipments: Shipment[], idsToReview: string[], now: number) {
  const sortedShipments = [...shipments].sort((a, b) => a.eta.localeCompare(b.eta));
  const groups = sortedShipments.map(shipment =>
    idsToReview.includes(shipment.id) ? 'review' : getArrivalGroup(shipment, now),
  );
  return Object.entries(GROUP_TITLES).flatMap(([group, title]) => {
    const members = sortedShipments.filter((_shipment, index) => groups[index] === group);
    return members.length > 0 ? [title, ...members] : [];
  });
}

export function InboundShipmentList(selection: SplitSelection) {
  const { query, idsToReview } = useOpenShipments();
  const now = useNow(REGROUP_INTERVAL_MS);
  const openTab = useOpenTab();
  const items = useMemo(
    () => listItems(query.currentData ?? [], idsToReview, now),
    [query.currentData, idsToReview, now],
  );
  return (
    <QueryView query={query} skeleton={<ListSkeleton />}>
      {() => (
        <PagedList
          items={items}
          getKey={item => (typeof item === 'string' ? item : item.id)}
          getItemType={item => typeof item}
          renderItem={item =>
            typeof item === 'string' ? (
              <SectionTitle title={item} />
            ) : (
              <ShipmentRow shipment={item} {...selection} />
            )
          }
          onRefresh={query.refetch}
          empty={
            <EmptyState
              icon="truck-check-outline"
              title="Nothing on its way"
              message="A shipment appears here when a supplier ships one of this site's orders."
              action={{ label: 'View orders', onPress: () => openTab('Orders') }}
            />
          }
        />
      )}
    </QueryView>
  );
}
