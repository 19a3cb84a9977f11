import type { OrderProblem, OrderProblemCode } from '../services/generated';
import { formatQuantity } from './formatQuantity';
import { formatUnitPrice } from './money';

export const ORDER_FAILURE_TITLES: Record<OrderProblemCode, string> = {
  cart_already_ordered: 'A teammate ordered these first',
  cart_changed: 'A teammate changed the cart',
  product_unavailable: 'A product is no longer available',
  storage_unit_unavailable: 'A storage unit was removed',
  price_changed: 'A price went up',
  below_moq: 'A line is below its minimum order',
};

/** One sentence about a line of a rejected order, shown under the product's name. */
export function formatOrderProblem(problem: OrderProblem, currency: string): string {
  const { code, submittedPrice, currentPrice, orderNumber, moq } = problem;
  const teammate = problem.updatedByName ?? 'A teammate';
  switch (code) {
    case 'cart_already_ordered':
      return `${teammate} already ordered this in ${orderNumber ?? 'another order'}.`;
    case 'cart_changed':
      return `${teammate} changed the quantity before this order arrived.`;
    case 'product_unavailable':
      return "It is no longer in this site's catalog.";
    case 'storage_unit_unavailable':
      return 'Its storage unit was removed from this site.';
    case 'price_changed':
      return submittedPrice && currentPrice
        ? `The price rose from ${formatUnitPrice(submittedPrice, currency)} to ${formatUnitPrice(currentPrice, currency)}.`
        : 'The price rose.';
    case 'below_moq':
      return moq ? `The minimum order is now ${formatQuantity(moq)}.` : 'The minimum order rose.';
  }
}

/** The server reports a problem per allocation; the buyer reads it once per product and cause. */
export function listDistinctProblems(problems: readonly OrderProblem[]): OrderProblem[] {
  const problemsByCause = new Map(
    problems.map(problem => [`${problem.productId} ${problem.code} ${problem.orderId}`, problem]),
  );
  return [...problemsByCause.values()];
}
