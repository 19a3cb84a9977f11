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
    <View className="gap-2">
      <View>
        <Text variant="strong" color={isMuted ? 'secondaryText' : 'text'}>
          {line.name}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="caption" className="shrink">
            {line.partNumber}
          </Text>
          <View className="ml-auto flex-row items-center gap-1">
            {tone === 'success' && <Icon name="check-circle" size={18} isInline color="success" />}
            <Text variant="number" color={tone === 'primary' ? 'text' : tone}>
              {`${formatQuantity(line.receivedQty)} / ${formatQuantity(line.expectedQty)}`}
            </Text>
          </View>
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
