import { View } from 'react-native';
import { Icon, Meter, Text } from '../../components';
import { formatQuantity } from '../../domain/formatQuantity';
import { isLineOpen } from '../../domain/receiving/lineRules';
import type { ShipmentLine } from '../../services/generated';
import type { Tone } from '../../theme/tokens';

function getTone(line: ShipmentLine): Tone {
  if (isLineOpen(line)) {
    return 'primary';
  }
  return line.receivedQty === line.expectedQty ? 'success' : 'warning';
}

/** A line's name, its count against the expected quantity, and a progress bar. */
export function LineProgress({ line, isMuted = false }: { line: ShipmentLine; isMuted?: boolean }) {
  const tone = getTone(line);
  return (
    <View className="gap-2.5">
      <View className="flex-row items-start gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="strong" color={isMuted ? 'secondaryText' : 'text'} numberOfLines={3}>
            {line.name}
          </Text>
          <Text variant="caption">{line.partNumber}</Text>
        </View>
        <View className="max-w-[50%] flex-row items-center gap-1">
          {tone === 'success' && <Icon name="check-circle" size={18} color="success" />}
          <Text variant="number" color={tone === 'primary' ? 'text' : tone} className="shrink">
            {`${formatQuantity(line.receivedQty)} / ${formatQuantity(line.expectedQty)}`}
          </Text>
        </View>
      </View>
      <Meter
        label={`${line.partNumber} received`}
        value={line.receivedQty}
        maximum={line.expectedQty}
        tone={tone}
      />
    </View>
  );
}
