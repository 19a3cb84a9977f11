import { getRecommendedQuantity } from '../../domain/storageUnit';
import type { StorageUnit } from '../../services/generated';
import type { Tone } from '../../theme/tokens';
import { Meter } from '../Meter';

const NEARLY_EMPTY_FRACTION = 0.25;

export function getStockTone(unit: StorageUnit): Tone {
  if (getRecommendedQuantity(unit) === 0) {
    return 'success';
  }
  return unit.onHand < unit.restockTarget * NEARLY_EMPTY_FRACTION ? 'danger' : 'primary';
}

export function StockMeter({ unit }: { unit: StorageUnit }) {
  return (
    <Meter
      label={`Stock in ${unit.unitCode}`}
      value={unit.onHand}
      maximum={unit.restockTarget}
      tone={getStockTone(unit)}
    />
  );
}
