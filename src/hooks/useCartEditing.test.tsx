import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { openCart } from '../../dev/testing/cartScenarios';
import { createSite, SITE_ID } from '../../dev/testing/factories';

it('applies Undo to the cart of its own site after a site switch', async () => {
  const otherSite = createSite({ id: randomUUID(), name: 'Dallas 2', code: 'DAL2' });
  const { user, server, navigate } = await openCart({ sites: [createSite(), otherSite] });
  await user.press(screen.getByLabelText('Remove Optic'));
  await waitFor(() => expect(server.getRequests('updateCart')).toHaveLength(1));
  await navigate('SiteSelector');
  await user.press(await screen.findByText('Dallas 2'));

  await user.press(screen.getByText('Undo'));

  await waitFor(() =>
    expect(server.getRequests('updateCart')[1]?.path).toEqual({ site_id: SITE_ID }),
  );
});
