import { View } from 'react-native';
import { Text } from './Text';

interface QuantityTileProps {
  label: string;
  value: string;
  caption?: string;
  isFlagged?: boolean;
}

/** One of several quantities that a card compares in a wrapping row. */
export function QuantityTile({ label, value, caption, isFlagged = false }: QuantityTileProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={[label, value, caption].filter(Boolean).join(', ')}
      className={`min-w-20 grow items-center rounded-xl px-2 py-2 ${isFlagged ? 'bg-warning-tint' : 'bg-background'}`}
    >
      <Text variant="label" color={isFlagged ? 'warning' : 'secondaryText'}>
        {label}
      </Text>
      <Text variant="number" color={isFlagged ? 'warning' : 'text'}>
        {value}
      </Text>
      {caption && <Text variant="caption">{caption}</Text>}
    </View>
  );
}
