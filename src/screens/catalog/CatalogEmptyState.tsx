import { EmptyState, ErrorState, ListSkeleton, OfflineState } from '../../components';
import type { Action } from '../../components/Button';
import { useCatalogStatus } from '../../features/catalog/useCatalogStatus';
import { selectIsOffline } from '../../features/connectivity/connectivitySlice';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSyncNow } from '../../hooks/useSyncNow';
import { getErrorMessage } from '../../services/errorMessages';

interface CatalogEmptyStateProps {
  /** Removes a filter. Undefined while the list has none. */
  widenAction: Action | undefined;
}

/** Says why the catalog lists nothing. */
export function CatalogEmptyState({ widenAction }: CatalogEmptyStateProps) {
  const isOffline = useAppSelector(selectIsOffline);
  const { syncedAt, error } = useCatalogStatus();
  const { syncNow } = useSyncNow();

  if (syncedAt === null && isOffline) {
    return (
      <OfflineState
        message="Connect once to download this site's catalog. After that it works offline."
        onRetry={syncNow}
      />
    );
  }
  if (syncedAt === null) {
    return error ? (
      <ErrorState message={getErrorMessage(error)} onRetry={syncNow} />
    ) : (
      <ListSkeleton />
    );
  }
  if (widenAction) {
    return (
      <EmptyState
        icon="magnify"
        title="No matching products"
        message="Try part of the part number, the manufacturer or the name."
        action={widenAction}
      />
    );
  }
  return (
    <EmptyState
      icon="package-variant"
      title="No products for this site."
      message="They appear here once your administrator adds a supplier's catalog."
      action={{ label: 'Sync now', onPress: syncNow }}
    />
  );
}
