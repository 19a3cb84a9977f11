import { useState } from 'react';
import { Button, ListRow, Sheet } from '../../components';
import { listOrderSuppliers } from '../../domain/orderDocument/buildOrderDocument';
import { selectIsOffline } from '../../features/connectivity/connectivitySlice';
import { exportOrderPdf } from '../../features/orders/exportOrderPdf';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { Order, Supplier } from '../../services/generated';

export function ExportPdfButton({ order }: { order: Order }) {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [isChoosing, setIsChoosing] = useState(false);
  const suppliers = listOrderSuppliers(order.lines);

  const [exportPdf, isExporting] = useAsyncAction((supplier?: Supplier) => {
    setIsChoosing(false);
    return dispatch(exportOrderPdf(order, supplier));
  });

  return (
    <>
      <Button
        label={isOffline ? 'Available when online' : 'Export PDF'}
        aria-label={isOffline ? 'Export PDF: available when online' : 'Export PDF'}
        icon="file-pdf-box"
        className="grow"
        isDisabled={isOffline}
        isLoading={isExporting}
        onPress={() => (suppliers.length > 1 ? setIsChoosing(true) : exportPdf())}
      />
      <Sheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title="Export PDF"
        subtitle="A supplier's copy shows only that supplier's lines."
      >
        <ListRow
          icon="file-document-multiple-outline"
          title="Whole order"
          hasChevron
          onPress={() => exportPdf()}
        />
        {suppliers.map(supplier => (
          <ListRow
            key={supplier.id}
            icon="domain"
            title={supplier.name}
            hasChevron
            onPress={() => exportPdf(supplier)}
          />
        ))}
      </Sheet>
    </>
  );
}
