import { useNavigation } from '@react-navigation/native';
import { ListRow, type StatusAppearance, Text } from '../../components';
import { formatDateTime } from '../../domain/formatDate';
import { formatQuantity } from '../../domain/formatQuantity';
import type { StockMovement, StockMovementKind } from '../../services/generated';

const MOVEMENT_KINDS: Record<StockMovementKind, StatusAppearance & { sign: string }> = {
  import: { label: 'Level imported', icon: 'file-import-outline', tone: 'neutral', sign: '' },
  count: { label: 'Counted', icon: 'tally-mark-5', tone: 'primary', sign: '' },
  receipt: { label: 'Received', icon: 'package-down', tone: 'success', sign: '+' },
  reversal: { label: 'Receipt undone', icon: 'undo', tone: 'warning', sign: '−' },
};

export function MovementRow({ movement }: { movement: StockMovement }) {
  const navigation = useNavigation();
  const { kind, quantity, occurredAt, createdByName, shipmentId, shipmentNumber } = movement;
  const { label, icon, tone, sign } = MOVEMENT_KINDS[kind];
  const isSuperseded = sign !== '' && movement.appliedChange === 0;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={shipmentNumber ? `${label} · ${shipmentNumber}` : label}
      subtitle={[formatDateTime(occurredAt), createdByName].filter(Boolean).join(' · ')}
      trailing={<Text variant="number">{`${sign}${formatQuantity(Math.abs(quantity))}`}</Text>}
      onPress={shipmentId ? () => navigation.navigate('ShipmentDetail', { shipmentId }) : undefined}
    >
      {isSuperseded && <Text variant="caption">Already included in a later count</Text>}
    </ListRow>
  );
}
