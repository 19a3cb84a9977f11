import { Fragment } from 'react';
import { View } from 'react-native';
import { Card, Divider } from '../../components';
import type { ShipmentLine } from '../../services/generated';
import { LineChips } from './LineChips';
import { LineProgress } from './LineProgress';
import { UnitShares } from './UnitShares';

export function ShipmentLines({ lines }: { lines: ShipmentLine[] }) {
  return (
    <Card hasPadding={false}>
      {lines.map((line, index) => (
        <Fragment key={line.id}>
          {index > 0 && <Divider />}
          <View className="gap-2.5 p-4">
            <LineProgress line={line} />
            <LineChips {...line} excessQuantity={line.receivedQty - line.expectedQty} />
            <UnitShares allocations={line.allocations} />
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
