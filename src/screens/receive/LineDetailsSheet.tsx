import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Banner, Button, Divider, Sheet, Stepper, Text, TextField } from '../../components';
import { PhotoAttachments } from '../../components/photos/PhotoAttachments';
import { formatCount, formatQuantity } from '../../domain/formatQuantity';
import {
  applyCount,
  getMissingQuantity,
  isNoteMissing,
  isNoteRequired,
} from '../../domain/receiving/lineRules';
import type { LineCount } from '../../domain/receiving/receiptDraft';
import type { ShipmentLine } from '../../services/generated';
import { CheckboxRow } from './CheckboxRow';

const MAXIMUM_NOTE_LENGTH = 1000;

interface LineDetailsSheetProps {
  isOpen: boolean;
  line: ShipmentLine;
  count: LineCount;
  onChange(changes: Partial<LineCount>): void;
  onClose(): void;
}

function QuantityRow({
  title,
  hint,
  children,
}: PropsWithChildren<{ title: string; hint: string }>) {
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View className="min-w-28 flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="caption">{hint}</Text>
      </View>
      {children}
    </View>
  );
}

type CountProps = Pick<LineDetailsSheetProps, 'line' | 'count' | 'onChange'>;

/** Damage is often found after every piece was counted as good. */
function DoubleCountNotice({ line, count, onChange }: CountProps) {
  const missingQuantity = getMissingQuantity(line);
  const quantity = missingQuantity - count.damagedQuantity;
  const excessQuantity = count.quantity - quantity;
  if (quantity < 0 || excessQuantity <= 0 || count.quantity > missingQuantity) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={`Together, that's ${formatQuantity(excessQuantity)} more than expected.`}
      action={{
        label: `Set good to ${formatQuantity(quantity)}`,
        onPress: () => onChange({ quantity }),
      }}
    />
  );
}

/** Every change is saved to the draft at once, so closing the sheet loses nothing. */
export function LineDetailsSheet({
  isOpen,
  line,
  count,
  onChange,
  onClose,
}: LineDetailsSheetProps) {
  const missingQuantity = getMissingQuantity(applyCount(line, count));
  const canCloseShort = missingQuantity > 0 && !line.isClosedShort;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={line.partNumber}
      subtitle={line.name}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <QuantityRow title="Good" hint="Goes into stock">
        <Stepper
          label="Good quantity"
          value={count.quantity}
          onChange={quantity => onChange({ quantity })}
        />
      </QuantityRow>
      <QuantityRow title="Damaged" hint="Recorded, not stocked">
        <Stepper
          label="Damaged quantity"
          value={count.damagedQuantity}
          onChange={damagedQuantity => onChange({ damagedQuantity })}
        />
      </QuantityRow>
      <DoubleCountNotice line={line} count={count} onChange={onChange} />
      {canCloseShort && (
        <CheckboxRow
          label="Close short"
          hint={`Stop waiting for the other ${formatCount(missingQuantity, 'piece')}`}
          isChecked={count.isClosedShort}
          onChange={isClosedShort => onChange({ isClosedShort })}
        />
      )}
      <Divider />
      <TextField
        label={isNoteRequired(line, count) ? 'Note' : 'Note (optional)'}
        placeholder="What did you find?"
        multiline
        maxLength={MAXIMUM_NOTE_LENGTH}
        defaultValue={count.note}
        error={
          isNoteMissing(line, count) ? 'This is more than 10% over. Say what happened.' : undefined
        }
        onChangeText={note => onChange({ note })}
      />
      <PhotoAttachments attachments={count.photos} onChange={photos => onChange({ photos })} />
    </Sheet>
  );
}
