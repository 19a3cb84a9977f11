import { ScrollView, View } from 'react-native';
import { Text } from '../../components';
import { ScanResultRow } from '../../components/scanning/ScanResultRow';
import type { Scanner } from '../../hooks/scanning/useScanner';
import { useIsLargeText } from '../../hooks/useIsLargeText';

interface LastScansProps {
  scanner: Scanner;
  /** Limits the list to about three rows, which leaves the rest of the screen to the camera. */
  isCompact: boolean;
}

export function LastScans({ scanner, isCompact }: LastScansProps) {
  const compactClass = useIsLargeText() ? 'max-h-64' : 'max-h-44';
  return (
    <View className="shrink grow gap-1">
      <Text role="heading" variant="label">
        Last scans
      </Text>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        className={isCompact ? compactClass : ''}
        contentContainerClassName="gap-2"
      >
        {scanner.records.length === 0 && (
          <Text color="secondaryText" className="pt-1">
            None yet. A handheld scanner works too.
          </Text>
        )}
        {scanner.records.map(record => (
          <ScanResultRow key={record.id} result={record} onActionPressed={scanner.dismissOptions} />
        ))}
      </ScrollView>
    </View>
  );
}
