import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../dev/testing/renderApp';
import { setWindowSize } from '../dev/testing/setWindowSize';

function FailingScannerView(): never {
  throw new Error('The camera view failed to render');
}

beforeEach(() => setWindowSize('phone'));

it('shows the drawer permanently on a tablet', async () => {
  setWindowSize('tablet');
  await renderApp();
  expect(await screen.findByRole('link', { name: 'Settings' })).toBeOnTheScreen();
});

it('opens a screen from the drawer', async () => {
  await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Open menu' }));
  // The drawer reveals its content through animated props, which Jest does not apply.
  fireEvent.press(screen.getByLabelText('Settings', { includeHiddenElements: true }));
  expect(await screen.findByText('Appearance')).toBeOnTheScreen();
});

it('offers a way back to Home when a screen throws', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const app = await renderApp({
    arrange: ({ device }) => {
      device.services.cameraScanner.ScannerView = FailingScannerView;
    },
  });
  await app.navigate('Scanner', { mode: 'anything' });

  fireEvent.press(await screen.findByRole('button', { name: 'Back to Home' }));

  expect(await screen.findByRole('heading', { name: 'Ashburn Campus' })).toBeOnTheScreen();
});
