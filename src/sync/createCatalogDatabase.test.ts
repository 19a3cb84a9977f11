import { createCatalog } from '../../dev/testing/createCatalog';
import { createMemoryDatabases } from '../../dev/testing/createMemoryDatabases';
import { createProduct } from '../../dev/testing/factories';
import { searchProducts } from '../database/productQueries';
import type { DatabaseProvider } from '../platform/database';
import { createCatalogDatabase } from './createCatalogDatabase';

function openCatalog(databases: DatabaseProvider) {
  return createCatalogDatabase({ databases, scope: 'server/user/site', onReset: jest.fn() });
}

describe('createCatalogDatabase', () => {
  it('creates a new database with 16 KiB pages', async () => {
    const catalog = openCatalog(createMemoryDatabases());

    const rows = await catalog.run(database => database.query({ sql: 'PRAGMA page_size' }));

    expect(rows).toEqual([{ page_size: 16_384 }]);
  });

  it("keeps the rows of a database that was stored with SQLite's default page size", async () => {
    const product = createProduct();
    const storedDatabase = await createCatalog({ products: [product] });
    const catalog = openCatalog({ ...createMemoryDatabases(), open: async () => storedDatabase });

    const products = await catalog.run(database =>
      searchProducts(database, { term: product.partNumber, limit: 1 }),
    );

    expect(products).toEqual([product]);
  });
});
