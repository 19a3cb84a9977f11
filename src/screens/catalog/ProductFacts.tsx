import { Card, KeyValueList, SectionTitle } from '../../components';
import { formatQuantity } from '../../domain/formatQuantity';
import { useSuppliers } from '../../features/catalog/catalogHooks';
import type { Product } from '../../services/generated/types.gen';

// A specification is named by its column in the imported file, such as "form_factor".
function formatSpecificationName(columnName: string): string {
  const words = columnName.replace(/_/g, ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function ProductFacts({ product }: { product: Product }) {
  const { data: suppliers } = useSuppliers();
  const supplier = suppliers?.find(({ id }) => id === product.supplierId);
  const specificationRows = Object.entries(product.specs).map(([name, value]) => ({
    label: formatSpecificationName(name),
    value,
  }));
  const supplierRows = [
    { label: 'Supplier', value: supplier?.name },
    { label: 'Supplier SKU', value: product.supplierSku },
    { label: 'Barcode (GTIN)', value: product.gtin },
    {
      label: 'Pieces per pack',
      value: product.packQuantity > 1 && formatQuantity(product.packQuantity),
    },
  ].filter(row => row.value);

  return (
    <>
      {specificationRows.length > 0 && (
        <>
          <SectionTitle title="Specifications" />
          <Card>
            <KeyValueList rows={specificationRows} />
          </Card>
        </>
      )}
      <SectionTitle title="Ordering" />
      <Card>
        <KeyValueList rows={supplierRows} />
      </Card>
    </>
  );
}
