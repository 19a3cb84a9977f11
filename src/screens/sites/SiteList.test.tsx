import { fireEvent, screen } from '@testing-library/react-native';
import { bin, optic } from '../../../dev/testing/cartScenarios';
import { createSite } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { setWindowSize } from '../../../dev/testing/setWindowSize';

const dallas = createSite({
  id: '00000000-0000-4000-8000-0000000000bb',
  code: 'DFW2',
  name: 'Trinity Park',
  city: 'Dallas',
});

async function renderSiteSelector() {
  const app = await renderApp({ sites: [createSite(), dallas] });
  await app.navigate('SiteSelector');
  await screen.findByText('Trinity Park');
  return app;
}

it.each(['trinity', 'dfw', 'DALLAS'])('finds a site by "%s"', async term => {
  await renderSiteSelector();
  fireEvent.changeText(screen.getByLabelText('Search sites'), term);
  expect(screen.getByText('DFW2 · Dallas')).toBeOnTheScreen();
  expect(screen.queryByText('IAD1 · Ashburn')).toBeNull();
});

it("opens the chosen site's Home", async () => {
  await renderSiteSelector();
  fireEvent.press(screen.getByText('Trinity Park'));
  expect(await screen.findByRole('heading', { name: 'Trinity Park' })).toBeOnTheScreen();
});

it("asks before it discards an allocation sheet that the tablet's drawer left open", async () => {
  setWindowSize('tablet');
  const app = await renderApp({
    sites: [createSite(), dallas],
    products: [optic],
    storageUnits: [bin],
  });
  await app.navigate('Allocation', { productId: optic.id, storageUnitId: bin.id });
  await screen.findByLabelText('Quantity for B-01');
  await app.navigate('SiteSelector');

  fireEvent.press(await screen.findByText('Trinity Park'));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps the chosen site through a restart', async () => {
  const app = await renderSiteSelector();
  fireEvent.press(screen.getByText('Trinity Park'));
  await screen.findByRole('heading', { name: 'Trinity Park' });
  await app.restart();
  expect(await screen.findByRole('heading', { name: 'Trinity Park' })).toBeOnTheScreen();
});
