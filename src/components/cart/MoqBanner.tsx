import { formatQuantity } from '../../domain/formatQuantity';
import { Banner } from '../Banner';

export function MoqBanner({ moq, onTopUp }: { moq: number; onTopUp(): void }) {
  return (
    <Banner
      tone="warning"
      message={`The minimum order is\u00a0${formatQuantity(moq)}.`}
      action={{ label: `Top up to ${formatQuantity(moq)}`, onPress: onTopUp }}
    />
  );
}
