import { View } from 'react-native';
import type { ScanResult } from '../../hooks/scanning/scanResult';
import { Button } from '../Button';
import { IconSquare } from '../IconSquare';
import { Text } from '../Text';
import { SCAN_APPEARANCES } from './scanAppearance';

interface ScanResultRowProps {
  result: ScanResult;
  /** Called after the result's action, so that it cannot be pressed twice. */
  onActionPressed(): void;
}

export function ScanResultRow({ result, onActionPressed }: ScanResultRowProps) {
  const { status, title, detail, action } = result;
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {/* A short action fits beside the text; a long one wraps to a line of its own. */}
      <View className="min-h-12 grow-[100] basis-52 flex-row items-center gap-3">
        <IconSquare {...SCAN_APPEARANCES[status]} size="small" />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {detail ? (
            <Text variant="caption" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
      {action && (
        <Button
          label={action.label}
          variant="secondary"
          size="medium"
          className="grow"
          onPress={() => {
            action.onPress();
            onActionPressed();
          }}
        />
      )}
    </View>
  );
}
