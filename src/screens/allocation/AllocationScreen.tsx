import { EmptyState, SheetScreen, Skeleton } from '../../components';
import { isAvailable } from '../../domain/cartRules';
import { useProduct } from '../../features/catalog/catalogHooks';
import type { StackScreenProps } from '../../navigation/routes';
import { AllocationForm } from './AllocationForm';

export function AllocationScreen({ route }: StackScreenProps<'Allocation'>) {
  const { productId, storageUnitId } = route.params;
  const product = useProduct(productId);

  if (isAvailable(product)) {
    return <AllocationForm key={productId} product={product} scannedUnitId={storageUnitId} />;
  }
  return (
    <SheetScreen title="Add to cart">
      {product === undefined ? (
        <Skeleton className="h-48 rounded-card" />
      ) : (
        <EmptyState
          icon="package-variant-remove"
          tone="neutral"
          title="No longer available"
          message="This product was removed from the site's catalog."
        />
      )}
    </SheetScreen>
  );
}
