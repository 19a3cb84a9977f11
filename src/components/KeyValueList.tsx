import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from './Divider';
import { Text } from './Text';

export interface KeyValueRow {
  label: string;
  value: ReactNode;
  isEmphasized?: boolean;
}

function Row({ label, value, isEmphasized = false }: KeyValueRow) {
  const isText = typeof value === 'string' || typeof value === 'number';
  return (
    <View className="flex-row items-center justify-between gap-4">
      <Text
        variant={isEmphasized ? 'strong' : 'body'}
        color={isEmphasized ? 'text' : 'secondaryText'}
        className="max-w-[50%]"
      >
        {label}
      </Text>
      {isText ? (
        <Text selectable variant={isEmphasized ? 'number' : 'strong'} className="flex-1 text-right">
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
