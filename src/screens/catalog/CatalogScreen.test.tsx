import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createCartAllocation,
  createProduct,
  createStorageUnit,
  createSupplier,
} from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { setWindowSize } from '../../../dev/testing/setWindowSize';

const otherSupplier = createSupplier({
  id: '00000000-0000-4000-8000-0000000000aa',
  name: 'Rackworks',
});
const transceiver = createProduct({ unitPrice: '18.50', moq: 10 });
const railKit = createProduct({
  name: 'Rail kit',
  partNumber: 'RK-2U',
  supplierId: otherSupplier.id,
});
const CATALOG = { products: [transceiver, railKit], suppliers: [createSupplier(), otherSupplier] };

async function renderCatalog(options: Parameters<typeof renderApp>[0] = CATALOG) {
  const app = await renderApp(options);
  await app.openTab('Catalog');
  return app;
}

function searchProducts(term: string) {
  fireEvent.changeText(screen.getByLabelText('Search products'), term);
}

it("shows a product's name, part number, price and MOQ", async () => {
  await renderCatalog();
  const row = await screen.findByRole('button', { name: '10G SR transceiver' });
  expect(row).toHaveTextContent(/SFP-10G-SR.*\$18\.50.*MOQ 10/);
});

it('lists only the products that match the search', async () => {
  await renderCatalog();
  await screen.findByText('Rail kit');
  searchProducts('sfp10g');
  await waitFor(() => expect(screen.queryByText('Rail kit')).toBeNull());
  expect(screen.getByText('10G SR transceiver')).toBeOnTheScreen();
});

it('filters by supplier', async () => {
  await renderCatalog();
  await screen.findByText('10G SR transceiver');
  fireEvent.press(await screen.findByRole('radio', { name: 'Rackworks' }));
  await waitFor(() => expect(screen.queryByText('10G SR transceiver')).toBeNull());
  expect(screen.getByText('Rail kit')).toBeOnTheScreen();
});

it('offers all products when nothing matches', async () => {
  await renderCatalog();
  searchProducts('forklift');
  fireEvent.press(await screen.findByRole('button', { name: 'Show all products' }));
  expect(await screen.findByText('Rail kit')).toBeOnTheScreen();
});

it('keeps the search term when it widens to all suppliers', async () => {
  await renderCatalog();
  fireEvent.press(await screen.findByRole('radio', { name: 'Rackworks' }));
  searchProducts('transceiver');
  fireEvent.press(await screen.findByRole('button', { name: 'Search all suppliers' }));
  await screen.findByText('10G SR transceiver');
  expect(screen.getByLabelText('Search products')).toHaveDisplayValue('transceiver');
});

it('says when the site has no products', async () => {
  await renderCatalog({});
  expect(await screen.findByText('No products for this site.')).toBeOnTheScreen();
});

it('shows the quantity that is already in the cart', async () => {
  const unit = createStorageUnit();
  const cartAllocations = [createCartAllocation(transceiver, unit, { quantity: 32 })];
  await renderCatalog({ ...CATALOG, storageUnits: [unit], cartAllocations });
  expect(await screen.findByText('32 in cart')).toBeOnTheScreen();
});

it('opens the product that is pressed', async () => {
  await renderCatalog();
  fireEvent.press(await screen.findByText('Rail kit'));
  expect(await screen.findByRole('heading', { name: 'Rail kit' })).toBeOnTheScreen();
});

it('keeps the list beside the open product on a tablet', async () => {
  setWindowSize('tablet');
  await renderCatalog();
  fireEvent.press(await screen.findByText('Rail kit'));
  await screen.findByRole('heading', { name: 'Rail kit' });
  expect(screen.getByText('10G SR transceiver')).toBeOnTheScreen();
});
