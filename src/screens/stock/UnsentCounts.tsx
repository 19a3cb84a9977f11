import { ListRow, Text } from '../../components';
import { formatDateTime } from '../../domain/formatDate';
import { formatQuantity } from '../../domain/formatQuantity';
import { selectSiteEntries } from '../../features/queue/queueSelectors';
import { useAppSelector } from '../../hooks/useAppSelector';

export function UnsentCounts({ storageUnitId }: { storageUnitId: string }) {
  const entries = useAppSelector(state => selectSiteEntries(state, 'stockCount'));
  return entries
    .filter(entry => entry.payload.storageUnitId === storageUnitId && entry.status === 'queued')
    .reverse()
    .map(({ id, createdAt, payload }) => (
      <ListRow
        key={id}
        icon="cloud-upload-outline"
        tone="warning"
        title="Counted"
        subtitle={`${formatDateTime(createdAt)} · Waiting to send`}
        trailing={<Text variant="number">{formatQuantity(payload.quantity)}</Text>}
      />
    ));
}
