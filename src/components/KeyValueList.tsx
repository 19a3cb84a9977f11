import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Divider } from './Divider';
import { Text } from './Text';

interface KeyValueRow {
  label: string;
  value: ReactNode;
  isEmphasized?: boolean;
}

function Row({ label, value, isEmphasized = false }: KeyValueRow) {
  const isLargeText = useIsLargeText();
  const isText = typeof value === 'string' || typeof value === 'number';
  return (
    <View
      className={`flex-row items-center justify-between gap-x-4 ${isLargeText ? 'flex-wrap' : ''}`}
    >
      <Text
        variant={isEmphasized ? 'strong' : 'body'}
        color={isEmphasized ? 'text' : 'secondaryText'}
        className={isLargeText ? 'max-w-full' : 'max-w-[50%]'}
      >
        {label}
      </Text>
      {isText ? (
        <Text
          selectable
          variant={isEmphasized ? 'number' : 'strong'}
          className={isLargeText ? 'max-w-full' : 'flex-1 text-right'}
        >
          {value}
        </Text>
      ) : (
        <View className="shrink">{value}</View>
      )}
    </View>
  );
}

export function KeyValueList({ rows }: { rows: KeyValueRow[] }) {
  return (
    <View className="gap-2.5">
      {rows.map((row, index) => (
        <Fragment key={`${index}:${row.label}`}>
          {index > 0 && <Divider />}
          <Row {...row} />
        </Fragment>
      ))}
    </View>
  );
}
