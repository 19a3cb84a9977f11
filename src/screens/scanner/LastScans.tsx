import { ScrollView, View } from 'react-native';
import { Text } from '../../components';
import { ScanResultRow } from '../../components/scanning/ScanResultRow';
import type { Scanner } from '../../hooks/scanning/useScanner';

export function LastScans({ scanner }: { scanner: Scanner }) {
  return (
    <View className="shrink grow gap-1">
      <Text role="heading" variant="label">
        Last scans
      </Text>
      {/* The basis holds about three rows, so that the camera keeps its size as scans arrive. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="shrink grow basis-32"
        contentContainerClassName="gap-1"
      >
        {scanner.records.length === 0 && (
          <Text color="secondaryText" className="pt-1">
            Nothing scanned yet. A handheld scanner works here too.
          </Text>
        )}
        {scanner.records.map(record => (
          <ScanResultRow key={record.id} result={record} onActionPressed={scanner.dismissOptions} />
        ))}
      </ScrollView>
    </View>
  );
}
