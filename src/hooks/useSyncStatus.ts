import type { StatusAppearance } from '../components';
import { formatRecentTime } from '../domain/formatDate';
import { useCatalogStatus } from '../features/catalog/useCatalogStatus';
import { selectIsOffline } from '../features/connectivity/connectivitySlice';
import { selectHasSendableEntries } from '../features/queue/queueSelectors';
import { useAppSelector } from './useAppSelector';
import { useUnsentWorkText } from './useUnsentWorkText';

/** The one line that says whether the device and the server agree. */
export function useSyncStatus(): StatusAppearance {
  const isOffline = useAppSelector(selectIsOffline);
  const unsentWork = useUnsentWorkText();
  const isSending = useAppSelector(selectHasSendableEntries);
  const { syncedAt, progress, error, isStale } = useCatalogStatus();

  if (isOffline) {
    const label = unsentWork ? `Offline – ${unsentWork} queued` : 'Offline – using saved data';
    return { label, icon: 'cloud-off-outline', tone: 'warning' };
  }
  if (unsentWork && isSending) {
    return { label: `Sending ${unsentWork}`, icon: 'cloud-upload-outline', tone: 'info' };
  }
  if (unsentWork) {
    return {
      label: `${unsentWork} waiting for your review`,
      icon: 'alert-outline',
      tone: 'warning',
    };
  }
  if (error) {
    return { label: "Catalog couldn't sync", icon: 'cloud-alert-outline', tone: 'danger' };
  }
  if (syncedAt === null) {
    // `syncedAt` is also null just after launch, until it is read from the saved catalog.
    const label = progress === null ? 'Checking the catalog' : 'Downloading the catalog';
    return { label, icon: 'cloud-download-outline', tone: 'info' };
  }
  return {
    label: `Catalog synced ${formatRecentTime(syncedAt)}`,
    icon: 'cloud-check-outline',
    tone: isStale ? 'warning' : 'success',
  };
}
