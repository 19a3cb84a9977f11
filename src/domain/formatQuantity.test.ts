import { formatCount } from './formatQuantity';

it.each([
  [0, '0 orders'],
  [1, '1 order'],
  [1200, '1,200 orders'],
])('formats a count of %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'order')).toBe(expected);
});

it('uses an irregular plural', () => {
  expect(formatCount(2, 'reply', 'replies')).toBe('2 replies');
});
