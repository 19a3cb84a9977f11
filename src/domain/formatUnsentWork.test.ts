import { formatUnsentWork } from './formatUnsentWork';

const NOTHING = {
  orderCount: 0,
  receiptCount: 0,
  stockCountCount: 0,
  productChoiceCount: 0,
  cartEditCount: 0,
};

it('returns null when nothing is unsent', () => {
  expect(formatUnsentWork(NOTHING)).toBeNull();
});

it('names a single kind of work', () => {
  expect(formatUnsentWork({ ...NOTHING, orderCount: 2 })).toBe('2 orders');
});

it('lists several kinds of work', () => {
  const counts = { ...NOTHING, orderCount: 2, receiptCount: 1, cartEditCount: 3 };
  expect(formatUnsentWork(counts)).toBe('2 orders, 1 receipt and 3 cart changes');
});
