import { View } from 'react-native';
import { type StatusAppearance, StatusChip } from '../../components';
import { formatQuantity } from '../../domain/formatQuantity';

interface LineChipsProps {
  damagedQuantity: number;
  isClosedShort?: boolean;
  excessQuantity?: number;
}

/** What is unusual about a line. Renders nothing for an ordinary one. */
export function LineChips({ damagedQuantity, isClosedShort, excessQuantity = 0 }: LineChipsProps) {
  const chips: StatusAppearance[] = [];
  if (damagedQuantity > 0) {
    const label = `${formatQuantity(damagedQuantity)} damaged`;
    chips.push({ label, icon: 'alert-octagon-outline', tone: 'danger' });
  }
  if (excessQuantity > 0) {
    const label = `${formatQuantity(excessQuantity)} over`;
    chips.push({ label, icon: 'arrow-up-bold', tone: 'warning' });
  }
  if (isClosedShort) {
    chips.push({ label: 'Closed short', icon: 'package-variant-closed-minus', tone: 'warning' });
  }
  if (chips.length === 0) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {chips.map(chip => (
        <StatusChip key={chip.icon} {...chip} />
      ))}
    </View>
  );
}
