import { getUnitCode } from '../../domain/catalogNames';
import { formatQuantity } from '../../domain/formatQuantity';
import { useStorageUnit } from '../../features/catalog/catalogHooks';
import { selectSiteEntries } from '../../features/queue/queueSelectors';
import { discardQueueEntry } from '../../features/queue/queueThunks';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getErrorMessage } from '../../services/errorMessages';
import type { QueueEntry } from '../../sync/queueEntry';
import { Banner } from '../Banner';

type UnitChange = QueueEntry<'stockCount'> | QueueEntry<'productAssignment'>;

function RefusalBanner({ entry }: { entry: UnitChange }) {
  const dispatch = useAppDispatch();
  const unit = useStorageUnit(entry.payload.storageUnitId);
  const [dismissEntry] = useAsyncAction(() => dispatch(discardQueueEntry(entry.id)));
  if (unit === undefined) {
    return null;
  }
  const change =
    entry.kind === 'stockCount'
      ? `count of ${formatQuantity(entry.payload.quantity)}`
      : 'choice of part';
  return (
    <Banner
      tone="danger"
      title={`Your ${change} for ${getUnitCode(unit)} was not saved`}
      message={getErrorMessage(entry.failure)}
      action={{ label: 'Dismiss', onPress: dismissEntry }}
    />
  );
}

/** The counts and product assignments that the server refused: the site's, or one unit's. */
export function RefusedUnitChanges({ storageUnitId }: { storageUnitId?: string }) {
  const counts = useAppSelector(state => selectSiteEntries(state, 'stockCount'));
  const assignments = useAppSelector(state => selectSiteEntries(state, 'productAssignment'));
  return [...counts, ...assignments]
    .filter(entry => entry.status === 'failed')
    .filter(entry => storageUnitId === undefined || entry.payload.storageUnitId === storageUnitId)
    .map(entry => <RefusalBanner key={entry.id} entry={entry} />);
}
