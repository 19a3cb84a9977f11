import { fireEvent, screen } from '@testing-library/react-native';
import { openCart, submitCart } from '../../../dev/testing/cartScenarios';
import { renderApp } from '../../../dev/testing/renderApp';
import { DARK_COLORS } from '../../theme/tokens';

async function renderSettings() {
  const app = await renderApp();
  await app.navigate('Settings');
  await screen.findByText('Appearance');
  return app;
}

async function openSignOutSheet() {
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await screen.findByRole('heading', { name: 'Sign out?' });
}

it('shows the account', async () => {
  await renderSettings();
  expect(screen.getByText(/maya@example\.com/)).toBeOnTheScreen();
});

it('shows the version', async () => {
  await renderSettings();
  expect(screen.getByText('1.0.0')).toBeOnTheScreen();
});

it('applies the dark theme', async () => {
  await renderSettings();
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  expect(await screen.findByText('Appearance')).toHaveStyle({ color: DARK_COLORS.text });
});

it('signs out after a confirmation', async () => {
  await renderSettings();
  await openSignOutSheet();
  // The sheet's button follows the screen's.
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
  expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
});

it('stays signed in when the confirmation is declined', async () => {
  const { server } = await renderSettings();
  await openSignOutSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Stay signed in' }));
  await screen.findByText('Appearance');
  expect(server.getRequests('signOut')).toEqual([]);
});

it('says what is unsent before signing out', async () => {
  const app = await openCart();
  app.device.setOnline(false);
  await submitCart(app);
  await screen.findAllByText('Queued');
  await app.navigate('Settings');
  await openSignOutSheet();
  expect(screen.getByText(/^Not sent yet: 1 order\./)).toBeOnTheScreen();
});
