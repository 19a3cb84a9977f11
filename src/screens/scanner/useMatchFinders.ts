import { StackActions, useNavigation } from '@react-navigation/native';
import { getProductIcon } from '../../components/getProductIcon';
import { listSuppliers } from '../../database/productQueries';
import type { ParsedBarcode } from '../../domain/barcode/parseBarcode';
import { formatUnitArea, STORAGE_UNIT_KINDS } from '../../domain/storageUnit';
import {
  findProductsByCode,
  findStorageUnitByBarcode,
} from '../../features/catalog/catalogLookups';
import { readCatalog } from '../../features/catalog/readCatalog';
import type { ScanChoice } from '../../hooks/scanning/scanResult';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import type { RootStackParameters } from '../../navigation/routes';
import { useShipmentFinder } from '../shipments/useShipmentFinder';

/** Finds the current site's records for a code, each as a choice that opens it. */
export function useMatchFinders() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  function replaceScanner<Name extends keyof RootStackParameters>(
    name: Name,
    parameters: RootStackParameters[Name],
  ) {
    navigation.dispatch(StackActions.replace(name, parameters));
  }

  async function findUnits({ text }: ParsedBarcode): Promise<ScanChoice[]> {
    const unit = await dispatch(findStorageUnitByBarcode([text]));
    if (unit === null) {
      return [];
    }
    const { label, icon } = STORAGE_UNIT_KINDS[unit.kind];
    return [
      {
        key: unit.id,
        title: `${label} ${unit.unitCode}`,
        subtitle: formatUnitArea(unit),
        icon,
        onSelect: () => replaceScanner('UnitDetail', { storageUnitId: unit.id }),
      },
    ];
  }

  async function findProducts(barcode: ParsedBarcode): Promise<ScanChoice[]> {
    const products = await dispatch(findProductsByCode(barcode));
    // Only the supplier tells apart two offers of one part.
    const suppliers = products.length > 1 ? await dispatch(readCatalog(listSuppliers)) : [];
    return products.map(product => {
      const supplier = suppliers.find(({ id }) => id === product.supplierId);
      return {
        key: product.id,
        title: product.name,
        subtitle: `${product.partNumber} · ${supplier?.name ?? product.manufacturer}`,
        icon: getProductIcon(product.name),
        onSelect: () => replaceScanner('ProductDetail', { productId: product.id }),
      };
    });
  }

  const findShipments = useShipmentFinder(shipmentId =>
    replaceScanner('ShipmentDetail', { shipmentId }),
  );

  return { findUnits, findProducts, findShipments };
}
