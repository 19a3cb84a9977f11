import { type ArrivalGroup, getArrivalGroup } from '../../domain/receiving/arrivalGroup';
import { useOpenShipments } from './useOpenShipments';

/** What the home screen shows about receiving. `inboundCount` is undefined until it is known. */
export function useInboundSummary() {
  const { query, idsToReview } = useOpenShipments();
  const inboundShipments = query.currentData?.filter(shipment => shipment.status !== 'received');
  const listGroup = (group: ArrivalGroup) =>
    inboundShipments?.filter(shipment => getArrivalGroup(shipment, Date.now()) === group) ?? [];
  return {
    inboundCount: inboundShipments?.length,
    dueToday: listGroup('today'),
    overdue: listGroup('overdue'),
    shipmentIdsToReview: idsToReview,
  };
}
