import { createCatalog } from '../../dev/testing/createCatalog';
import { createStorageUnit } from '../../dev/testing/factories';
import {
  getStorageUnitByBarcode,
  listBuildings,
  listModules,
  listModuleUnits,
  listProductUnits,
} from './storageUnitQueries';

describe('getStorageUnitByBarcode', () => {
  it('ignores the case of a typed code', async () => {
    const unit = createStorageUnit({ barcode: 'BIN-7' });
    const database = await createCatalog({ storageUnits: [unit] });

    expect(await getStorageUnitByBarcode(database, ['bin-7'])).toEqual(unit);
  });

  it('prefers the unit whose barcode matches in case too', async () => {
    const storageUnits = ['AB-1', 'ab-1'].map(barcode => createStorageUnit({ barcode }));
    const database = await createCatalog({ storageUnits });

    expect(await getStorageUnitByBarcode(database, ['ab-1'])).toEqual(storageUnits[1]);
  });

  it('does not find a removed unit', async () => {
    const unit = createStorageUnit({ deleted: true });
    const database = await createCatalog({ storageUnits: [unit] });

    expect(await getStorageUnitByBarcode(database, [unit.barcode])).toBeNull();
  });
});

describe('the location lists', () => {
  const storageUnits = [
    createStorageUnit({ building: 'Hall 10', module: 'Cage 3', unitCode: 'B-1' }),
    createStorageUnit({ building: 'Hall 2', module: 'Cage 10', unitCode: 'B-2' }),
    createStorageUnit({ building: 'Hall 2', module: 'Cage 9', unitCode: 'B-10' }),
    createStorageUnit({ building: 'Hall 2', module: 'Cage 9', unitCode: 'B-3' }),
  ];

  it('sorts buildings by their numbers', async () => {
    const database = await createCatalog({ storageUnits });

    expect(await listBuildings(database)).toEqual(['Hall 2', 'Hall 10']);
  });

  it("lists one building's modules", async () => {
    const database = await createCatalog({ storageUnits });

    expect(await listModules(database, 'Hall 2')).toEqual(['Cage 9', 'Cage 10']);
  });

  it("lists one module's units", async () => {
    const database = await createCatalog({ storageUnits });

    const units = await listModuleUnits(database, { building: 'Hall 2', module: 'Cage 9' });

    expect(units.map(unit => unit.unitCode)).toEqual(['B-3', 'B-10']);
  });
});

it('listProductUnits follows product choices that are not synced yet', async () => {
  const kept = createStorageUnit({ unitCode: 'B-1', productId: 'cable' });
  const reassigned = createStorageUnit({ unitCode: 'B-2', productId: 'cable' });
  const assigned = createStorageUnit({ unitCode: 'B-3', productId: null });
  const database = await createCatalog({ storageUnits: [kept, reassigned, assigned] });
  const assignments = { [reassigned.id]: 'drive', [assigned.id]: 'cable' };

  expect(await listProductUnits(database, 'cable', assignments)).toEqual([kept, assigned]);
});
