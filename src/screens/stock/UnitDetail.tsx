import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  Banner,
  Button,
  DetailSkeleton,
  EmptyState,
  ListRow,
  ScrollContent,
  SectionTitle,
} from '../../components';
import { getProductIcon } from '../../components/getProductIcon';
import { CountSheet } from '../../components/stock/CountSheet';
import { ProductPickerSheet } from '../../components/stock/ProductPickerSheet';
import { RefusedUnitChanges } from '../../components/stock/RefusedUnitChanges';
import { isAvailable } from '../../domain/cartRules';
import { useStorageUnit } from '../../features/catalog/catalogHooks';
import { assignProduct, recordCount } from '../../features/stock/stockThunks';
import { useRestockPlan } from '../../features/stock/useRestockPlan';
import { refreshSite } from '../../features/sync/refreshSite';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import type { StorageUnit } from '../../services/generated';
import { LabelsSheet } from './LabelsSheet';
import { UnitActionBar } from './UnitActionBar';
import { UnitActivity } from './UnitActivity';
import { UnitSummary } from './UnitSummary';

function UnitContent({ unit }: { unit: StorageUnit }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const plan = useRestockPlan(unit);
  const [openSheet, setOpenSheet] = useState<'count' | 'product' | 'labels'>();
  const closeSheet = () => setOpenSheet(undefined);
  const chooseProduct = () => setOpenSheet('product');

  return (
    <>
      <ScrollContent onRefresh={() => dispatch(refreshSite())}>
        <RefusedUnitChanges storageUnitId={unit.id} />
        <UnitSummary unit={unit} onOrderQuantity={plan?.onOrderQuantity ?? 0} />
        <SectionTitle
          title="Stocked with"
          action={plan ? { label: 'Change', onPress: chooseProduct } : undefined}
        />
        {plan && (
          <ListRow
            icon={getProductIcon(plan.product.name)}
            title={plan.product.name}
            subtitle={`${plan.product.partNumber} · ${plan.product.manufacturer}`}
            hasChevron
            onPress={() => navigation.navigate('ProductDetail', { productId: plan.product.id })}
          />
        )}
        {plan === null && (
          <Banner
            tone="warning"
            message="This unit has no part that can be ordered."
            action={{ label: 'Choose part', onPress: chooseProduct }}
          />
        )}
        <UnitActivity storageUnitId={unit.id} />
        <Button
          label="Bin labels"
          icon="printer-outline"
          variant="text"
          size="medium"
          onPress={() => setOpenSheet('labels')}
        />
      </ScrollContent>
      <UnitActionBar plan={plan} onCount={() => setOpenSheet('count')} />
      <CountSheet
        isOpen={openSheet === 'count'}
        unit={unit}
        onSave={quantity => dispatch(recordCount(unit.id, quantity))}
        onClose={closeSheet}
      />
      <ProductPickerSheet
        isOpen={openSheet === 'product'}
        unit={unit}
        onSelect={productId => dispatch(assignProduct(unit.id, productId))}
        onClose={closeSheet}
      />
      <LabelsSheet isOpen={openSheet === 'labels'} initialScope={unit} onClose={closeSheet} />
    </>
  );
}

export function UnitDetail({ storageUnitId }: { storageUnitId: string }) {
  const unit = useStorageUnit(storageUnitId);
  if (unit === undefined) {
    return <DetailSkeleton />;
  }
  if (!isAvailable(unit)) {
    return (
      <EmptyState
        icon="tray-remove"
        tone="neutral"
        title="This unit is no longer in use"
        message="It was removed from the site. Ask your administrator if that is a mistake."
      />
    );
  }
  return <UnitContent unit={unit} />;
}
