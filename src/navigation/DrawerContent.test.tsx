import { screen } from '@testing-library/react-native';
import { renderApp } from '../../dev/testing/renderApp';
import { setWindowSize } from '../../dev/testing/setWindowSize';

it('keeps a destination selected on a screen that was opened from it', async () => {
  setWindowSize('tablet');
  const app = await renderApp();
  await app.navigate('Support');

  await app.user.press(await screen.findByText('New ticket'));
  await screen.findByText('Send ticket');

  expect(screen.getByRole('link', { name: 'Support' })).toBeSelected();
});
