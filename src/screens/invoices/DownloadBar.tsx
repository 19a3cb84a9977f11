import { ActionBar, Button, Text } from '../../components';
import { selectIsOffline } from '../../features/connectivity/connectivitySlice';
import { downloadInvoicePdf } from '../../features/invoices/downloadInvoicePdf';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { Invoice } from '../../services/generated';

export function DownloadBar({ invoice }: { invoice: Invoice }) {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [downloadPdf, isDownloading] = useAsyncAction(() => dispatch(downloadInvoicePdf(invoice)));

  const offlineNotice = (
    <Text variant="caption" className="text-center">
      Available when online
    </Text>
  );
  return (
    <ActionBar notice={isOffline && offlineNotice}>
      <Button
        label="Download PDF"
        icon="tray-arrow-down"
        isLoading={isDownloading}
        isDisabled={isOffline}
        onPress={downloadPdf}
      />
    </ActionBar>
  );
}
