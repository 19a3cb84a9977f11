import { DetailSkeleton, QueryView, ScrollContent, SectionTitle } from '../../components';
import { ReportProblemRow } from '../../components/ReportProblemRow';
import { createShipmentReport, hasProblemReceipt } from '../../domain/receiving/problemReport';
import { useShipment } from '../../features/shipments/useShipment';
import { ReceiptHistory } from './ReceiptHistory';
import { ReceiptReviewCard } from './ReceiptReviewCard';
import { ReceiveBar } from './ReceiveBar';
import { ShipmentLines } from './ShipmentLines';
import { SHIPMENT_NOT_FOUND } from './shipmentNotFound';
import { ShipmentSummary } from './ShipmentSummary';

export function ShipmentDetail({ shipmentId }: { shipmentId: string }) {
  const { query, queuedEntries, entryToReview } = useShipment(shipmentId);
  const hasUnsentReceipt = queuedEntries.length > 0;
  return (
    <QueryView query={query} skeleton={<DetailSkeleton />} notFound={SHIPMENT_NOT_FOUND}>
      {shipment => (
        <>
          <ScrollContent onRefresh={query.refetch}>
            {entryToReview && <ReceiptReviewCard shipment={shipment} entry={entryToReview} />}
            <ShipmentSummary shipment={shipment} hasUnsentReceipt={hasUnsentReceipt} />
            <SectionTitle title="Contents" />
            <ShipmentLines lines={shipment.lines} />
            <ReceiptHistory shipment={shipment} queuedEntries={queuedEntries} />
            {/* An unsent receipt may hold damage and photos, which this report would omit. */}
            {!hasUnsentReceipt && !hasProblemReceipt(shipment) && (
              <ReportProblemRow recordName="shipment" prefill={createShipmentReport(shipment)} />
            )}
          </ScrollContent>
          {!entryToReview && <ReceiveBar shipment={shipment} />}
        </>
      )}
    </QueryView>
  );
}
