import { Fragment } from 'react';
import { Card, Divider, Icon, ListRow, SectionTitle, ShowMoreButton, Text } from '../../components';
import { formatQuantity } from '../../domain/formatQuantity';
import {
  formatUnitArea,
  getRecommendedQuantity,
  STORAGE_UNIT_KINDS,
} from '../../domain/storageUnit';
import { useVisibleItems } from '../../hooks/useVisibleItems';
import type { StorageUnit } from '../../services/generated';
import { useRecommendation } from './useRecommendation';

interface SuggestedUnitsProps {
  productId: string;
  units: StorageUnit[];
  onAdd(unit: StorageUnit): void;
}

interface SuggestedUnitProps {
  productId: string;
  unit: StorageUnit;
  onPress(): void;
}

function SuggestedUnit({ productId, unit, onPress }: SuggestedUnitProps) {
  const { recommendedQuantity, onOrderQuantity, reducedQuantity } = useRecommendation(
    productId,
    unit,
  );
  const shortage =
    recommendedQuantity === 0 ? 'At target' : `Needs ${formatQuantity(recommendedQuantity)}`;
  const need =
    onOrderQuantity > 0 ? `${shortage} · ${formatQuantity(onOrderQuantity)} on order` : shortage;
  const area = formatUnitArea(unit);
  return (
    <ListRow
      variant="plain"
      icon={STORAGE_UNIT_KINDS[unit.kind].icon}
      title={unit.unitCode}
      subtitle={area}
      trailing={<Icon name="plus-circle" size={28} color="primary" />}
      aria-label={`Add ${unit.unitCode}, ${area}, ${need}`}
      onPress={onPress}
    >
      <Text variant="captionStrong" color={reducedQuantity === 0 ? 'success' : 'warning'}>
        {need}
      </Text>
    </ListRow>
  );
}

export function SuggestedUnits({ productId, units, onAdd }: SuggestedUnitsProps) {
  const [visibleUnits, showMoreProps] = useVisibleItems(units);
  const lowUnits = units.filter(unit => getRecommendedQuantity(unit) > 0);
  const addLowUnits = { label: 'Add all low', onPress: () => lowUnits.forEach(onAdd) };
  return (
    <>
      <SectionTitle
        title="Stocked with this part"
        action={lowUnits.length > 1 ? addLowUnits : undefined}
      />
      <Card hasPadding={false}>
        {visibleUnits.map((unit, index) => (
          <Fragment key={unit.id}>
            {index > 0 && <Divider />}
            <SuggestedUnit productId={productId} unit={unit} onPress={() => onAdd(unit)} />
          </Fragment>
        ))}
      </Card>
      <ShowMoreButton itemName="units" {...showMoreProps} />
    </>
  );
}
