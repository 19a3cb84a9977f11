import { View } from 'react-native';
import { Card, Meter, SectionTitle, StatusChip, Text } from '../../components';
import { formatMoney } from '../../domain/money';
import { useCurrentSite } from '../../features/sites/useCurrentSite';

const LOW_BALANCE_FRACTION = 0.15;

export function BlanketPoCard() {
  const site = useCurrentSite();
  // Floating point is enough to size the meter; the amounts shown stay decimal.
  const remaining = Number(site.blanketPoRemaining);
  const amount = Number(site.blanketPoAmount);
  const isLow = remaining <= amount * LOW_BALANCE_FRACTION;
  return (
    <>
      <SectionTitle title="Blanket PO" />
      <Card className="gap-2">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="label">{site.blanketPoNumber}</Text>
          {isLow && (
            <StatusChip
              label={remaining > 0 ? 'Running low' : 'Used up'}
              icon="alert-outline"
              tone="warning"
            />
          )}
        </View>
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant="display">{formatMoney(site.blanketPoRemaining, site.currency)}</Text>
          <Text variant="caption">left of {formatMoney(site.blanketPoAmount, site.currency)}</Text>
        </View>
        <Meter
          value={remaining}
          maximum={amount}
          tone={isLow ? 'warning' : 'primary'}
          label="Blanket PO remaining"
        />
      </Card>
    </>
  );
}
