import { Fragment } from 'react';
import { View } from 'react-native';
import { Card, Divider, Icon, IconButton, ListRow, Text } from '../../components';
import { formatCount, formatQuantity } from '../../domain/formatQuantity';
import type { LeftOutItem } from '../../navigation/routes';

// The card is not virtualized, and an order can have thousands of allocations.
const MAXIMUM_VISIBLE_COUNT = 50;

export function LeftOutCard({ items, onDismiss }: { items: LeftOutItem[]; onDismiss(): void }) {
  const hiddenCount = items.length - MAXIMUM_VISIBLE_COUNT;
  return (
    <Card hasPadding={false}>
      <View className="flex-row items-center gap-3 bg-info-tint py-1 pl-4 pr-1">
        <Icon name="information-outline" color="info" />
        <Text role="heading" variant="strong" color="info" className="flex-1">
          {formatCount(items.length, 'item')} not returned
        </Text>
        <IconButton icon="close" label="Dismiss" color="info" onPress={onDismiss} />
      </View>
      {items.slice(0, MAXIMUM_VISIBLE_COUNT).map(({ productName, unitCode, reason }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <ListRow variant="plain" title={productName} subtitle={`${unitCode} · ${reason}`} />
        </Fragment>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" className="px-4 pb-4">
          And {formatQuantity(hiddenCount)} more
        </Text>
      )}
    </Card>
  );
}
