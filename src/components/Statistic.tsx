import { Card } from './Card';
import { Text } from './Text';

interface StatisticProps {
  label: string;
  value: string;
  caption?: string;
}

/** Grows to share a row. Give the row `flex-wrap`, so that a long value moves to its own line. */
export function Statistic({ label, value, caption }: StatisticProps) {
  return (
    <Card hasPadding={false} className="shrink grow gap-1 p-3">
      <Text variant="label">{label}</Text>
      <Text variant="number">{value}</Text>
      {caption && <Text variant="caption">{caption}</Text>}
    </Card>
  );
}
