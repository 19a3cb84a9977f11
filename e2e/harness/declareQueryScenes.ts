import type { Device } from './Device';
import { scene } from './scene';
import { expect } from './test';

interface QueryScreen {
  /** Matches the path of the request that the screen waits for. */
  path: RegExp;
  open(device: Device): Promise<unknown>;
}

/** Declares the scenes `<name>-loading`, `-error` and `-offline` of a screen without saved data. */
export function declareQueryScenes(name: string, { path, open }: QueryScreen): void {
  for (const state of ['loading', 'error', 'offline'] as const) {
    scene(`${name}-${state}`, async ({ createWarehouse, openDevice }) => {
      const device = await openDevice({
        user: (await createWarehouse()).buyer,
        // The app fetches and saves some lists as soon as it starts.
        beforeSignIn: newDevice =>
          state === 'loading' ? newDevice.holdRequests(path) : newDevice.failRequests(path),
      });
      const { page } = device;
      await device.setOffline(state === 'offline');
      await open(device);
      const markers = {
        loading: page.getByRole('progressbar', { name: 'Loading' }),
        error: page.getByText('Something went wrong'),
        offline: page.getByText('Available when online'),
      };
      await expect(markers[state].last()).toBeVisible();
      return device;
    });
  }
}
