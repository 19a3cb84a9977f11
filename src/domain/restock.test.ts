import { createStorageUnit } from '../../dev/testing/factories';
import { getStockStatus, groupLowUnits } from './restock';
import { getRecommendation } from './storageUnit';

describe('getStockStatus', () => {
  it.each([
    { onHand: 50, onOrder: 0, expected: 'atTarget' },
    { onHand: 18, onOrder: 32, expected: 'onOrder' },
    { onHand: 18, onOrder: 31, expected: 'low' },
  ])('is $expected with $onHand of 50 and $onOrder on order', ({ onHand, onOrder, expected }) => {
    const unit = { restockTarget: 50, onHand, onOrderQuantities: { product: onOrder } };

    expect(getStockStatus(getRecommendation(unit, 'product', 0))).toBe(expected);
  });
});

describe('groupLowUnits', () => {
  it('sorts the modules by name, with numbers in numeric order', () => {
    const units = ['Module 10', 'Module 2'].map(module =>
      createStorageUnit({ building: 'A', module }),
    );

    expect(groupLowUnits(units).map(area => area.name)).toEqual(['A · Module 2', 'A · Module 10']);
  });

  it('puts the unit with the smallest share of its target first', () => {
    const halfFull = createStorageUnit({ onHand: 1, restockTarget: 2 });
    const nearlyEmpty = createStorageUnit({ onHand: 10, restockTarget: 100 });

    expect(groupLowUnits([halfFull, nearlyEmpty])[0]?.units).toEqual([nearlyEmpty, halfFull]);
  });
});
