import { Button } from '../../components';
import { selectIsOffline } from '../../features/connectivity/connectivitySlice';
import { exportOrderPdf } from '../../features/orders/exportOrderPdf';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { Order } from '../../services/generated';

export function ExportPdfButton({ order }: { order: Order }) {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [exportPdf, isExporting] = useAsyncAction(() => dispatch(exportOrderPdf(order)));

  return (
    <Button
      label={isOffline ? 'Available when online' : 'Export PDF'}
      aria-label={isOffline ? 'Export PDF: available when online' : 'Export PDF'}
      icon="file-pdf-box"
      className="grow"
      isDisabled={isOffline}
      isLoading={isExporting}
      onPress={exportPdf}
    />
  );
}
