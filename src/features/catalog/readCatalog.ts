import type { Database } from '../../platform/database';
import type { AppThunk } from '../../store';
import { createCatalogDatabase, type CatalogDatabase } from '../../sync/createCatalogDatabase';
import { getAccount } from '../session/account';
import { requireCurrentSite } from '../sites/sitesSlice';
import { catalogReset } from './catalogSlice';

export function getCatalogDatabase(siteId: string): AppThunk<CatalogDatabase> {
  return (dispatch, _getState, { services }) => {
    const { key, catalogDatabases } = dispatch(getAccount());
    const database =
      catalogDatabases.get(siteId) ??
      createCatalogDatabase({
        databases: services.databases,
        scope: `${key}/${siteId}`,
        onReset: () => dispatch(catalogReset({ siteId })),
      });
    catalogDatabases.set(siteId, database);
    return database;
  };
}

/** Runs a query on the current site's saved catalog. */
export function readCatalog<Result>(
  read: (database: Database) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState) =>
    dispatch(getCatalogDatabase(requireCurrentSite(getState()).id)).run(read);
}
