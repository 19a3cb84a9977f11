import { createPageStatements } from '../../src/database/catalogPages';
import { CATALOG_MIGRATIONS, migrateDatabase } from '../../src/database/migrations';
import type { CatalogPage } from '../../src/services/generated';
import { createMemoryDatabases } from './createMemoryDatabases';
import { createSupplier, TIMESTAMP } from './factories';

export function createCatalogPage(overrides: Partial<CatalogPage> = {}): CatalogPage {
  return {
    products: [],
    suppliers: [createSupplier()],
    storageUnits: [],
    nextSince: TIMESTAMP,
    hasMore: false,
    remainingCount: null,
    ...overrides,
  };
}

/** Returns a migrated catalog database that holds the given pages. */
export async function createCatalog(...pages: Partial<CatalogPage>[]) {
  const database = await createMemoryDatabases().open('catalog');
  await migrateDatabase(database, CATALOG_MIGRATIONS);
  for (const page of pages) {
    await database.executeTransaction(createPageStatements(createCatalogPage(page)));
  }
  return database;
}
