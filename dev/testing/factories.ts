import { randomUUID } from 'node:crypto';
import type {
  CartAllocation,
  Order,
  OrderLine,
  OrderProblem,
  Product,
  Site,
  StorageUnit,
  Supplier,
  User,
} from '../../src/services/generated';

// Records belong to the default site, supplier and user unless a test overrides the identifier.
const ORGANIZATION_ID = '00000000-0000-4000-8000-000000000001';
export const SITE_ID = '00000000-0000-4000-8000-000000000002';
export const SUPPLIER_ID = '00000000-0000-4000-8000-000000000003';
export const USER_ID = '00000000-0000-4000-8000-000000000004';
export const TIMESTAMP = '2026-03-02T09:30:00Z';

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: 'maya@example.com',
    displayName: 'Maya Okafor',
    orgId: ORGANIZATION_ID,
    organizationName: 'Northgate Data Centers',
    role: 'member',
    siteIds: [SITE_ID],
    ...overrides,
  };
}

export function createSite(overrides: Partial<Site> = {}): Site {
  return {
    id: SITE_ID,
    orgId: ORGANIZATION_ID,
    historyId: 'original',
    code: 'IAD1',
    name: 'Ashburn Campus',
    city: 'Ashburn',
    shipToAddress: '100 Dock Road\nAshburn, VA 20147',
    blanketPoNumber: 'BPO-1001',
    blanketPoRemaining: '10000.00',
    blanketPoAmount: '25000.00',
    currency: 'USD',
    taxRate: '0',
    freightFee: '0',
    ...overrides,
  };
}

export function createSupplier(overrides: Partial<Supplier> = {}): Supplier {
  return { id: SUPPLIER_ID, name: 'Fiberline Supply', ...overrides };
}

export function createProduct(overrides: Partial<Product> = {}): Product {
  return {
    id: randomUUID(),
    siteId: SITE_ID,
    supplierId: SUPPLIER_ID,
    partNumber: 'SFP-10G-SR',
    manufacturer: 'Cisco',
    name: '10G SR transceiver',
    supplierSku: null,
    gtin: null,
    packQuantity: 1,
    specs: {},
    unitPrice: '10.00',
    moq: 1,
    leadTimeDays: 5,
    updatedAt: TIMESTAMP,
    deleted: false,
    ...overrides,
  };
}

export function createStorageUnit(overrides: Partial<StorageUnit> = {}): StorageUnit {
  const unitCode = overrides.unitCode ?? 'B-01';
  return {
    id: randomUUID(),
    siteId: SITE_ID,
    productId: null,
    building: 'Building A',
    module: 'Cage 1',
    unitCode,
    kind: 'bin',
    barcode: `IAD1-${unitCode}`,
    restockTarget: 50,
    onHand: 18,
    countedAt: null,
    onOrderQuantities: {},
    updatedAt: TIMESTAMP,
    deleted: false,
    ...overrides,
  };
}

export function createCartAllocation(
  product: Product,
  unit: StorageUnit,
  overrides: Partial<CartAllocation> = {},
): CartAllocation {
  return {
    productId: product.id,
    storageUnitId: unit.id,
    quantity: 10,
    version: 1,
    orderId: null,
    orderNumber: null,
    updatedBy: USER_ID,
    updatedByName: 'Maya Okafor',
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function createOrderLine(
  product = createProduct(),
  unit = createStorageUnit(),
  overrides: Partial<OrderLine> = {},
): OrderLine {
  const { building, module, unitCode } = unit;
  const quantity = overrides.quantity ?? 10;
  return {
    id: randomUUID(),
    productId: product.id,
    supplierId: product.supplierId,
    supplierName: 'Fiberline Supply',
    name: product.name,
    partNumber: product.partNumber,
    manufacturer: product.manufacturer,
    supplierSku: product.supplierSku,
    quantity,
    shippedQuantity: 0,
    receivedQuantity: 0,
    unitPrice: product.unitPrice,
    amount: '100.00',
    allocations: [
      {
        storageUnitId: unit.id,
        building,
        module,
        unitCode,
        quantity,
        receivedQuantity: 0,
        baseVersion: 1,
      },
    ],
    ...overrides,
  };
}

export function createOrder(overrides: Partial<Order> = {}): Order {
  const { lines = [createOrderLine()], status = 'pending' } = overrides;
  return {
    id: randomUUID(),
    createdAt: TIMESTAMP,
    siteId: SITE_ID,
    number: 'IAD1-1001',
    clientRequestId: randomUUID(),
    status,
    poNumber: 'BPO-1001',
    currency: 'USD',
    lineCount: lines.length,
    firstLineName: lines[0]?.name ?? null,
    subtotal: '100.00',
    tax: '0.00',
    freight: '0.00',
    total: '100.00',
    failure: null,
    failReason: null,
    createdBy: USER_ID,
    createdByName: 'Maya Okafor',
    shipToAddress: '100 Dock Road\nAshburn, VA 20147',
    isRemainderClosed: false,
    lines,
    events: [{ status, reason: null, createdByName: 'Maya Okafor', createdAt: TIMESTAMP }],
    shipments: [],
    ...overrides,
  };
}

export function createOrderProblem(
  problem: Pick<OrderProblem, 'code' | 'productId'> & Partial<OrderProblem>,
): OrderProblem {
  return {
    storageUnitId: null,
    orderId: null,
    orderNumber: null,
    updatedByName: null,
    submittedPrice: null,
    currentPrice: null,
    moq: null,
    ...problem,
  };
}
