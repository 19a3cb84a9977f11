import { Banner, ListRow, Text } from '../../components';
import { formatDateTime } from '../../domain/formatDate';
import { formatQuantity } from '../../domain/formatQuantity';
import { selectSiteEntries } from '../../features/queue/queueSelectors';
import { discardQueueEntry } from '../../features/queue/queueThunks';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getErrorMessage } from '../../services/errorMessages';

export function UnsentCounts({ storageUnitId }: { storageUnitId: string }) {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(state => selectSiteEntries(state, 'stockCount'));
  const [discardEntry] = useAsyncAction((id: string) => dispatch(discardQueueEntry(id)));

  return entries
    .filter(entry => entry.payload.storageUnitId === storageUnitId && entry.status !== 'accepted')
    .reverse()
    .map(({ id, createdAt, payload, failure }) =>
      failure ? (
        <Banner
          key={id}
          tone="danger"
          title={`Your count of ${formatQuantity(payload.quantity)} was not saved`}
          message={getErrorMessage(failure)}
          action={{ label: 'Dismiss', onPress: () => discardEntry(id) }}
        />
      ) : (
        <ListRow
          key={id}
          icon="cloud-upload-outline"
          tone="warning"
          title="Counted"
          subtitle={`${formatDateTime(createdAt)} · Waiting to send`}
          trailing={<Text variant="number">{formatQuantity(payload.quantity)}</Text>}
        />
      ),
    );
}
