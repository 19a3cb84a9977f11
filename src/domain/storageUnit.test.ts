import { createStorageUnit } from '../../dev/testing/factories';
import { getRecommendation, getRecommendedQuantity } from './storageUnit';

describe('getRecommendedQuantity', () => {
  it('is the target minus the stock on hand', () => {
    expect(getRecommendedQuantity({ restockTarget: 50, onHand: 18 })).toBe(32);
  });

  it('is 0 above the target', () => {
    expect(getRecommendedQuantity({ restockTarget: 50, onHand: 60 })).toBe(0);
  });
});

describe('getRecommendation', () => {
  const unit = createStorageUnit({
    restockTarget: 50,
    onHand: 18,
    onOrderQuantities: { optic: 20 },
  });

  it('reduces the quantity by the stock on order and in queued orders', () => {
    expect(getRecommendation(unit, 'optic', 5)).toEqual({
      recommendedQuantity: 32,
      onOrderQuantity: 25,
      reducedQuantity: 7,
    });
  });

  it('ignores what is on order of another product', () => {
    expect(getRecommendation(unit, 'cable', 0).reducedQuantity).toBe(32);
  });

  it('does not reduce the quantity below 0', () => {
    expect(getRecommendation(unit, 'optic', 100).reducedQuantity).toBe(0);
  });
});
