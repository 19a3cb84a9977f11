import { randomUUID } from 'node:crypto';
import { createCatalog } from '../../dev/testing/createCatalog';
import { createProduct, createSupplier } from '../../dev/testing/factories';
import type { Database } from '../platform/database';
import {
  countProducts,
  getProductsByCode,
  getProductsById,
  listSuppliers,
  searchProducts,
} from './productQueries';

const catalystSwitch = createProduct({
  partNumber: 'C9300-48P',
  manufacturer: 'Cisco',
  name: 'Catalyst switch',
  supplierSku: '000731',
});
const drive = createProduct({
  partNumber: 'MZ7L3960',
  manufacturer: 'Würth',
  name: '2.5" SATA drive',
  gtin: '00012345678905',
});

async function searchPartNumbers(database: Database, term: string, supplierId?: string) {
  const products = await searchProducts(database, { term, supplierId, limit: 50 });
  return products.map(product => product.partNumber);
}

describe('searchProducts', () => {
  it.each([
    ['the part number', 'C9300-48P'],
    ['the part number without punctuation', 'c930048p'],
    ['the part number with a space', 'c9300 48p'],
    ['a fragment', '9300'],
    ['words in any order', '9300 cisco'],
    ['a SKU with leading zeros', '000731'],
    ['the first letter of a word', 'c'],
    ['two characters after a hyphen', '48'],
  ])('finds a product by %s', async (_name, term) => {
    const database = await createCatalog({ products: [catalystSwitch, drive] });

    expect(await searchPartNumbers(database, term)).toEqual(['C9300-48P']);
  });

  it('ignores accents', async () => {
    const database = await createCatalog({ products: [catalystSwitch, drive] });

    expect(await searchPartNumbers(database, 'WURTH')).toEqual(['MZ7L3960']);
  });

  it.each(['2.5"', 'sata*', '(drive', "drive'", 'sata -drive', '^sata', 'sata\u0000'])(
    'treats the query syntax in %j as punctuation',
    async term => {
      const database = await createCatalog({ products: [catalystSwitch, drive] });

      expect(await searchPartNumbers(database, term)).toEqual(['MZ7L3960']);
    },
  );

  it('lists every product by name for an empty term', async () => {
    const database = await createCatalog({ products: [catalystSwitch, drive] });

    expect(await searchPartNumbers(database, ' ')).toEqual(['MZ7L3960', 'C9300-48P']);
  });

  it('ranks an exact part number first, even after more matches than are sorted', async () => {
    const accessories = Array.from({ length: 1_200 }, (_, index) =>
      createProduct({ partNumber: `C9300-48P-${index}`, name: 'Accessory' }),
    );
    const database = await createCatalog({ products: [...accessories, catalystSwitch] });

    const [firstPartNumber] = await searchPartNumbers(database, 'c9300-48p');

    expect(firstPartNumber).toBe('C9300-48P');
  });

  it.each(['', 'switch'])('filters the term %j by supplier', async term => {
    const other = createProduct({ supplierId: randomUUID(), partNumber: 'EX4300', name: 'Switch' });
    const database = await createCatalog({ products: [catalystSwitch, other] });

    expect(await searchPartNumbers(database, term, other.supplierId)).toEqual(['EX4300']);
  });

  it('follows a change of name', async () => {
    const renamed = { ...drive, name: 'Solid state disk' };
    const database = await createCatalog({ products: [drive] }, { products: [renamed] });

    expect(await searchPartNumbers(database, 'sata')).toEqual([]);
    expect(await searchPartNumbers(database, 'solid')).toEqual(['MZ7L3960']);
  });
});

describe('a removed product', () => {
  const removed = { ...drive, deleted: true };
  const createRemovedCatalog = () => createCatalog({ products: [drive] }, { products: [removed] });

  it('is neither found nor counted', async () => {
    const database = await createRemovedCatalog();

    expect(await searchPartNumbers(database, 'MZ7L3960')).toEqual([]);
    expect(await getProductsByCode(database, { partNumbers: ['MZ7L3960'] })).toEqual([]);
    expect(await countProducts(database)).toBe(0);
  });

  it('can still be read by id', async () => {
    expect(await getProductsById(await createRemovedCatalog(), [drive.id])).toEqual([removed]);
  });
});

describe('getProductsByCode', () => {
  it.each([
    ['GTIN', { partNumbers: [], gtin: '00012345678905' }, drive],
    ['SKU', { partNumbers: ['000731'] }, catalystSwitch],
    ['part number without punctuation', { partNumbers: ['x', 'c930048p'] }, catalystSwitch],
  ])('finds a product by %s', async (_name, codes, expected) => {
    const database = await createCatalog({ products: [catalystSwitch, drive] });

    expect(await getProductsByCode(database, codes)).toEqual([expected]);
  });

  it('tells apart part numbers that differ only in punctuation', async () => {
    const products = ['R-1.5K', 'R-15K'].map(partNumber => createProduct({ partNumber }));
    const database = await createCatalog({ products });

    expect(await getProductsByCode(database, { partNumbers: ['R-15K'] })).toEqual([products[1]]);
  });
});

describe('listSuppliers', () => {
  it('leaves out a supplier with no product on offer', async () => {
    const suppliers = [createSupplier(), createSupplier({ id: randomUUID(), name: 'Former' })];
    const database = await createCatalog({ products: [drive], suppliers });

    expect(await listSuppliers(database)).toEqual([suppliers[0]]);
  });
});
