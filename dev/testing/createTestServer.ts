import type {
  CartAllocation,
  CartChange,
  Order,
  Product,
  Site,
  StorageUnit,
  Supplier,
  User,
} from '../../src/services/generated';
import { createSite, createSupplier, createUser, TIMESTAMP } from './factories';
import { createErrorResponse, TestServer } from './TestServer';

export interface ServerRecords {
  user: User;
  sites: Site[];
  suppliers: Supplier[];
  products: Product[];
  storageUnits: StorageUnit[];
  cartAllocations: CartAllocation[];
  orders: Order[];
}

function storeCartChange(records: ServerRecords, { baseVersion, ...change }: CartChange) {
  const allocation: CartAllocation = {
    ...change,
    version: baseVersion + 1,
    orderId: null,
    orderNumber: null,
    updatedBy: records.user.id,
    updatedByName: records.user.displayName,
    updatedAt: TIMESTAMP,
  };
  const otherAllocations = records.cartAllocations.filter(
    other => other.productId !== change.productId || other.storageUnitId !== change.storageUnitId,
  );
  records.cartAllocations = [...otherAllocations, allocation];
  return allocation;
}

function serveCart(server: TestServer, records: ServerRecords) {
  // Every response has a new revision, so the app never ignores one as out of date.
  let revision = 0;
  const getCart = () => ({ revision: ++revision, allocations: records.cartAllocations });

  server.setHandler('getCart', getCart);
  server.setHandler('updateCart', ({ body }) => {
    const writtenVersions = body.changes.map(change => storeCartChange(records, change));
    return { ...getCart(), writtenVersions };
  });
}

function serveCatalog(server: TestServer, records: ServerRecords) {
  server.setHandler('getCatalogPage', ({ path }) => ({
    suppliers: records.suppliers,
    products: records.products.filter(product => product.siteId === path.site_id),
    storageUnits: records.storageUnits.filter(unit => unit.siteId === path.site_id),
    nextSince: TIMESTAMP,
    hasMore: false,
    remainingCount: null,
  }));
  server.setHandler('findStorageUnits', ({ query }) => ({
    items: records.storageUnits.filter(unit => unit.barcode === query.get('barcode')),
  }));
}

function serveOrders(server: TestServer, records: ServerRecords) {
  server.setHandler('listOrders', () => ({ items: records.orders, nextCursor: null }));
  server.setHandler(
    'getOrder',
    ({ path }) =>
      records.orders.find(order => order.id === path.order_id) ??
      createErrorResponse(404, 'not_found'),
  );
}

/** A server that accepts any sign-in code and any cart edit, and serves `records` as they change. */
export function createTestServer(initialRecords: Partial<ServerRecords> = {}) {
  const sites = initialRecords.sites ?? [createSite()];
  const records: ServerRecords = {
    user: createUser({ siteIds: sites.map(site => site.id) }),
    sites,
    suppliers: [createSupplier()],
    products: [],
    storageUnits: [],
    cartAllocations: [],
    orders: [],
    ...initialRecords,
  };

  const server = new TestServer();
  server.setResponse('getHealth', { status: 'ok' });
  server.setResponse('getSignInOptions', { isSignOnAvailable: true });
  server.setResponse('requestCode', undefined);
  server.setResponse('signOut', undefined);
  server.setHandler('verifyCode', () => ({ token: 'session-token', user: records.user }));
  server.setHandler('getUser', () => records.user);
  server.setHandler('listSites', () => ({ items: records.sites, nextCursor: null }));
  server.setResponse('listNotifications', { items: [], nextCursor: null, unreadCount: 0 });
  serveCatalog(server, records);
  serveCart(server, records);
  serveOrders(server, records);
  return { server, records };
}
