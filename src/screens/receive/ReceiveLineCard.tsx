import { View } from 'react-native';
import { Button, Card, Icon, Stepper, Text } from '../../components';
import { formatCount, formatQuantity } from '../../domain/formatQuantity';
import {
  applyCount,
  getUncountedQuantity,
  isLineOpen,
  isNoteMissing,
} from '../../domain/receiving/lineRules';
import type { LineCount } from '../../domain/receiving/receiptDraft';
import type { ShipmentLine } from '../../services/generated';
import { LineChips } from '../shipments/LineChips';
import { LineProgress } from '../shipments/LineProgress';
import { UnitShares } from '../shipments/UnitShares';
import { LineDetailsButton } from './LineDetailsButton';

interface ReceiveLineCardProps {
  line: ShipmentLine;
  count: LineCount;
  isLastScanned: boolean;
  onChange(changes: Partial<LineCount>): void;
  onFocusChange(isQuantityFocused: boolean): void;
  onOpenDetails(): void;
}

function NoteSummary({ count }: { count: LineCount }) {
  const photoText = count.photos.length > 0 ? formatCount(count.photos.length, 'photo') : '';
  const text = [photoText, count.note.trim()].filter(Boolean).join(' · ');
  if (text === '') {
    return null;
  }
  return (
    <View className="flex-row items-start gap-1.5">
      <Icon name="note-text-outline" size={16} isInline />
      <Text variant="caption" numberOfLines={2} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function ReceiveLineCard(props: ReceiveLineCardProps) {
  const { line, count, isLastScanned, onChange, onFocusChange, onOpenDetails } = props;
  const countedLine = applyCount(line, count);
  const uncountedQuantity = getUncountedQuantity(countedLine);
  const isInvalid = isNoteMissing(line, count);
  const isFinished = !isLineOpen(countedLine) && !isInvalid;
  return (
    <Card aria-label={line.name} isSelected={isLastScanned} hasPadding={false}>
      <View className={`gap-2.5 p-4 ${isFinished ? 'bg-background' : 'bg-card'}`}>
        <LineProgress line={countedLine} isMuted={isFinished} />
        <LineChips {...countedLine} excessQuantity={countedLine.receivedQty - line.expectedQty} />
        <UnitShares allocations={line.allocations} quantity={count.quantity || uncountedQuantity} />
        <NoteSummary count={count} />
        <View className="flex-row flex-wrap items-center gap-2">
          <Stepper
            label={`Quantity of ${line.partNumber}`}
            value={count.quantity}
            isInvalid={isInvalid}
            onFocus={() => onFocusChange(true)}
            onBlur={() => onFocusChange(false)}
            onChange={quantity => onChange({ quantity })}
          />
          <View className="grow">
            {uncountedQuantity > 0 && (
              <Button
                label={`+${formatQuantity(uncountedQuantity)}`}
                aria-label={`+${formatQuantity(uncountedQuantity)}, the rest of ${line.partNumber}`}
                size="medium"
                onPress={() => onChange({ quantity: count.quantity + uncountedQuantity })}
              />
            )}
          </View>
          <LineDetailsButton partNumber={line.partNumber} onPress={onOpenDetails} />
        </View>
      </View>
    </Card>
  );
}
