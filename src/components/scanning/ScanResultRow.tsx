import type { ReactNode } from 'react';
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
  trailing?: ReactNode;
}

export function ScanResultRow({ result, onActionPressed, trailing }: ScanResultRowProps) {
  const { status, title, detail, action } = result;
  return (
    <View className="gap-2">
      <View className="min-h-12 flex-row items-center gap-3">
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
        {trailing}
      </View>
      {action && (
        <Button
          label={action.label}
          variant="secondary"
          size="medium"
          className="mb-1"
          onPress={() => {
            action.onPress();
            onActionPressed();
          }}
        />
      )}
    </View>
  );
}
