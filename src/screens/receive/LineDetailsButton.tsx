import { Pressable } from 'react-native';
import { Icon, Text } from '../../components';
import { COMPACT_FONT_SCALE } from '../../components/Text';

interface LineDetailsButtonProps {
  partNumber: string;
  onPress(): void;
}

/** The label is below the icon, so that the button fits beside the stepper and the remainder. */
export function LineDetailsButton({ partNumber, onPress }: LineDetailsButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={`Damage, note and photos for ${partNumber}`}
      onPress={() => onPress()}
      className="min-h-12 items-center justify-center rounded-xl bg-primary-tint px-2 py-1 active:opacity-70"
    >
      <Icon name="note-edit-outline" size={20} color="primary" />
      <Text variant="chip" color="primary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        Damage
      </Text>
    </Pressable>
  );
}
