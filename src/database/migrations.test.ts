import { createCatalog } from '../../dev/testing/createCatalog';
import { createProduct, TIMESTAMP } from '../../dev/testing/factories';
import { getCatalogSyncState } from './catalogPages';
import { CATALOG_MIGRATIONS, migrateDatabase } from './migrations';
import { searchProducts } from './productQueries';

const product = createProduct({ moq: 12 });
const ADD_COLUMN = 'ALTER TABLE products ADD COLUMN minimum INTEGER';
const FILL_COLUMN = "UPDATE products SET minimum = data ->> 'moq'";

describe('migrateDatabase', () => {
  it('keeps the rows and the cursor of a database that is up to date', async () => {
    const database = await createCatalog({ products: [product] });

    await migrateDatabase(database, CATALOG_MIGRATIONS);

    expect(await searchProducts(database, { term: 'sfp', limit: 1 })).toEqual([product]);
    expect(await getCatalogSyncState(database)).toMatchObject({ nextSince: TIMESTAMP });
  });

  it('applies a new version to the stored rows', async () => {
    const database = await createCatalog({ products: [product] });

    await migrateDatabase(database, [...CATALOG_MIGRATIONS, [ADD_COLUMN, FILL_COLUMN]]);

    expect(await database.query({ sql: 'SELECT minimum FROM products' })).toEqual([
      { minimum: 12 },
    ]);
  });

  it('rolls back a version that fails, so that it can run again', async () => {
    const database = await createCatalog({ products: [product] });
    const failingVersion = [ADD_COLUMN, 'UPDATE missing_table SET minimum = 1'];
    await expect(
      migrateDatabase(database, [...CATALOG_MIGRATIONS, failingVersion]),
    ).rejects.toMatchObject({ code: 'SQLITE_ERROR' });

    await migrateDatabase(database, [...CATALOG_MIGRATIONS, [ADD_COLUMN, FILL_COLUMN]]);

    expect(await database.query({ sql: 'SELECT minimum FROM products' })).toEqual([
      { minimum: 12 },
    ]);
  });
});
