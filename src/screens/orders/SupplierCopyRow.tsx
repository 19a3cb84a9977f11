import { useState } from 'react';
import { ListRow, Sheet, Spinner } from '../../components';
import { listOrderSuppliers } from '../../domain/orderDocument/buildOrderDocument';
import { selectIsOffline } from '../../features/connectivity/connectivitySlice';
import { exportOrderPdf } from '../../features/orders/exportOrderPdf';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { Order, Supplier } from '../../services/generated';

const TITLE = "Export a supplier's copy";
const DESCRIPTION = "A PDF with only that supplier's lines";

/** Shown only if `order` has several suppliers. */
export function SupplierCopyRow({ order }: { order: Order }) {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [isChoosing, setIsChoosing] = useState(false);
  const suppliers = listOrderSuppliers(order.lines);

  const [exportCopy, isExporting] = useAsyncAction((supplier: Supplier) => {
    setIsChoosing(false);
    return dispatch(exportOrderPdf(order, supplier));
  });

  if (suppliers.length < 2) {
    return null;
  }
  return (
    <>
      <ListRow
        icon="file-document-multiple-outline"
        title={TITLE}
        subtitle={isOffline ? 'Available when online' : DESCRIPTION}
        trailing={isExporting && <Spinner label="Exporting" />}
        hasChevron={!isOffline && !isExporting}
        onPress={isOffline ? undefined : () => setIsChoosing(true)}
      />
      <Sheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={TITLE}
        subtitle={DESCRIPTION}
      >
        {suppliers.map(supplier => (
          <ListRow
            key={supplier.id}
            icon="domain"
            title={supplier.name}
            hasChevron
            onPress={() => exportCopy(supplier)}
          />
        ))}
      </Sheet>
    </>
  );
}
