import { createProduct, createSite, createStorageUnit } from '../../dev/testing/factories';
import type { Product } from '../services/generated';
import {
  calculateCartCosts,
  getBlanketPoExcess,
  getMoqTopUp,
  validateCartLine,
  type LineContent,
  type LineAllocation,
} from './cartRules';

function createAllocation(quantity: number, unit = createStorageUnit()): LineAllocation {
  return { storageUnitId: unit.id, quantity, storageUnit: unit };
}

function createLine(overrides: Partial<Product>, ...allocations: LineAllocation[]): LineContent {
  return { product: createProduct(overrides), allocations };
}

describe('validateCartLine', () => {
  it('accepts allocations that add up to the MOQ', () => {
    const line = createLine({ moq: 10 }, createAllocation(4), createAllocation(6));

    expect(validateCartLine(line)).toBeNull();
  });

  it('reports the quantity that is missing to the MOQ', () => {
    const line = createLine({ moq: 10 }, createAllocation(4), createAllocation(3));

    expect(validateCartLine(line)).toEqual({ code: 'below_moq', moq: 10, missingQuantity: 3 });
  });

  it('reports a removed product before its MOQ', () => {
    const line = createLine({ moq: 10, deleted: true }, createAllocation(1));

    expect(validateCartLine(line)).toEqual({ code: 'product_unavailable' });
  });

  it('names a removed storage unit', () => {
    const unit = createStorageUnit({ deleted: true });
    const line = createLine({}, createAllocation(1), createAllocation(1, unit));

    expect(validateCartLine(line)).toEqual({
      code: 'storage_unit_unavailable',
      storageUnitId: unit.id,
    });
  });
});

describe('getMoqTopUp', () => {
  it('raises the allocation whose unit has the most room left', () => {
    const smallUnit = createStorageUnit({ restockTarget: 5, onHand: 1 });
    const largeUnit = createStorageUnit({ restockTarget: 40, onHand: 1 });

    const topUp = getMoqTopUp([createAllocation(4, smallUnit), createAllocation(3, largeUnit)], 10);

    expect(topUp).toMatchObject({ storageUnitId: largeUnit.id, quantity: 6 });
  });

  it('is null once the MOQ is met', () => {
    expect(getMoqTopUp([createAllocation(10)], 10)).toBeNull();
  });
});

describe('calculateCartCosts', () => {
  it('rounds each line once, not each allocation', () => {
    const line = createLine({ unitPrice: '0.005' }, createAllocation(1), createAllocation(1));

    expect(calculateCartCosts([line], createSite()).subtotal).toBe('0.01');
  });

  it('leaves out a removed product', () => {
    const line = createLine({ deleted: true }, createAllocation(3));

    expect(calculateCartCosts([line], createSite()).subtotal).toBe('0.00');
  });
});

describe('getBlanketPoExcess', () => {
  it('is null for a total equal to the balance', () => {
    expect(getBlanketPoExcess('100.00', { blanketPoRemaining: '100.000000' })).toBeNull();
  });

  it('is the amount above the balance', () => {
    expect(getBlanketPoExcess('100.01', { blanketPoRemaining: '100' })).toBe('0.01');
  });
});
