import { fireEvent, screen } from '@testing-library/react-native';
import { createProduct, createStorageUnit } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import type { Product } from '../../services/generated';

async function renderProduct(overrides: Partial<Product> = {}) {
  const product = createProduct(overrides);
  const storageUnits = [createStorageUnit({ productId: product.id })];
  const app = await renderApp({ products: [product], storageUnits });
  await app.navigate('ProductDetail', { productId: product.id });
  await screen.findByRole('heading', { name: product.name });
  return app;
}

it('shows a unit price with all its decimals', async () => {
  await renderProduct({ unitPrice: '0.0542' });
  expect(screen.getByText('$0.0542')).toBeOnTheScreen();
});

it.each([
  [5, '5 days'],
  [0, 'Same day'],
  [null, 'Not given'],
])('shows a lead time of %s as "%s"', async (leadTimeDays, expected) => {
  await renderProduct({ leadTimeDays });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('names a specification in words', async () => {
  await renderProduct({ specs: { form_factor: 'SFP+' } });
  expect(screen.getByText('Form factor')).toBeOnTheScreen();
});

it('names the supplier', async () => {
  await renderProduct();
  expect(await screen.findByText('Fiberline Supply')).toBeOnTheScreen();
});

it('shows what is on hand against the restock target', async () => {
  await renderProduct();
  expect(await screen.findByText('18 / 50')).toBeOnTheScreen();
});

it('copies the part number', async () => {
  const { device } = await renderProduct();
  fireEvent.press(screen.getByRole('button', { name: 'Copy part number' }));
  expect(device.services.clipboard.copyText).toHaveBeenCalledWith('SFP-10G-SR');
});

it('does not offer a removed product for the cart', async () => {
  await renderProduct({ deleted: true });
  expect(screen.queryByRole('button', { name: 'Add to cart' })).toBeNull();
});

it('says when the product is not in the catalog', async () => {
  const app = await renderApp();
  await app.navigate('ProductDetail', { productId: createProduct().id });
  expect(await screen.findByText('Product not found')).toBeOnTheScreen();
});
