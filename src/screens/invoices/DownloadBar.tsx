import { useState } from 'react';
import { ActionBar, Button, Text } from '../../components';
import { selectIsOffline } from '../../features/connectivity/connectivitySlice';
import { downloadInvoicePdf } from '../../features/invoices/downloadInvoicePdf';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../services/errorMessages';
import type { Invoice } from '../../services/generated';

export function DownloadBar({ invoice }: { invoice: Invoice }) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isOffline = useAppSelector(selectIsOffline);
  const [isDownloading, setIsDownloading] = useState(false);

  async function downloadPdf() {
    setIsDownloading(true);
    try {
      await dispatch(downloadInvoicePdf(invoice));
    } catch (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
    } finally {
      setIsDownloading(false);
    }
  }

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
