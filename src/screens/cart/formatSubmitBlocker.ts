import type { LineContent, CartLineProblem } from '../../domain/cartRules';
import { formatQuantity } from '../../domain/formatQuantity';

/** Why the line keeps the cart from being submitted. */
export function formatSubmitBlocker({ product }: LineContent, problem: CartLineProblem): string {
  switch (problem.code) {
    case 'product_unavailable':
      return `${product?.partNumber ?? 'A product'} is no longer available`;
    case 'storage_unit_unavailable':
      return `${product?.partNumber} is allocated to a removed unit`;
    case 'below_moq':
      return `${product?.partNumber} is below its MOQ\u00a0of\u00a0${formatQuantity(problem.moq)}`;
  }
}
