import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderApp } from '../dev/testing/renderApp';
import { setWindowSize } from '../dev/testing/setWindowSize';

function FailingScannerView(): never {
  throw new Error('The camera view failed to render');
}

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

it('starts on a second attempt when the saved state could not be read', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const app = await renderApp();
  jest
    .spyOn(app.device.services.storage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await app.restart();

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('heading', { name: 'Ashburn Campus' })).toBeOnTheScreen();
});

it('closes an open confirmation when the session expires', async () => {
  const app = await renderApp();
  await app.navigate('Settings');
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await screen.findByText('Sign out?');

  app.server.setError('getCatalogPage', 401, 'unauthorized');
  fireEvent.press(screen.getByText('Sync now', { includeHiddenElements: true }));

  await screen.findByText('Your session has ended', { includeHiddenElements: true });
  await waitFor(() => expect(screen.queryByText('Sign out?')).toBeNull());
});

it('announces a lost connection to screen readers', async () => {
  const { device } = await renderApp();

  device.setOnline(false);

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Working offline'),
  );
});
