import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Avatar, Card, Divider, type StatusAppearance, StatusChip, Text } from '../../components';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import type { Attachment } from '../../domain/attachments';
import { formatDay, formatTime } from '../../domain/formatDate';
import { formatQuantity } from '../../domain/formatQuantity';
import type { ReceiptLine, ShipmentLine } from '../../services/generated';
import { LineChips } from './LineChips';

type CountedLine = Pick<ReceiptLine, 'quantity' | 'damagedQuantity' | 'isClosedShort' | 'note'> & {
  photos: Attachment[];
};

interface ReceiptCardProps extends PropsWithChildren {
  authorName: string;
  receivedAt: string;
  status?: StatusAppearance;
  lines: ShipmentLine[];
  /** By shipment line identifier. */
  counts: Record<string, CountedLine>;
}

function CountedLineRow({ line, count }: { line: ShipmentLine; count: CountedLine }) {
  return (
    <View className="gap-2">
      <View className="flex-row items-start gap-3">
        <Text className="flex-1">{line.name}</Text>
        <Text variant="strong">{`+${formatQuantity(count.quantity)}`}</Text>
      </View>
      <LineChips {...count} />
      {count.note ? (
        <View className="rounded-xl bg-background px-3 py-2">
          <Text variant="caption" color="text">
            {count.note}
          </Text>
        </View>
      ) : null}
      {count.photos.length > 0 && <PhotoGallery attachments={count.photos} />}
    </View>
  );
}

/** One receipt, sent or not. `children` are shown at its end. */
export function ReceiptCard(props: ReceiptCardProps) {
  const { authorName, receivedAt, status, lines, counts, children } = props;
  const time = `${formatDay(receivedAt)} at ${formatTime(receivedAt)}`;
  return (
    <Card aria-label={`Receipt by ${authorName}, ${time}`} className="gap-3">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <View className="shrink grow flex-row items-center gap-3">
          <Avatar name={authorName} />
          <View className="shrink">
            <Text variant="strong">{authorName}</Text>
            <Text variant="caption">{time}</Text>
          </View>
        </View>
        {status && <StatusChip {...status} />}
      </View>
      <Divider />
      {lines.map(line => {
        const count = counts[line.id];
        return count && <CountedLineRow key={line.id} line={line} count={count} />;
      })}
      {children}
    </Card>
  );
}
