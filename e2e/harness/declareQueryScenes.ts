import type { Device } from './Device';
import { scene } from './scene';
import { expect } from './test';

type QueryState = 'loading' | 'error' | 'offline';

interface QueryScreen {
  /** Matches the path of the request that the screen waits for. */
  path: RegExp;
  open(device: Device): Promise<unknown>;
}

function arrangeState(device: Device, state: QueryState, path: RegExp): Promise<void> {
  switch (state) {
    case 'loading':
      return device.holdRequests(path);
    case 'error':
      return device.failRequests(path);
    case 'offline':
      return device.setOffline(true);
  }
}

/** Declares the scenes `<name>-loading`, `-error` and `-offline` of a screen without saved data. */
export function declareQueryScenes(name: string, { path, open }: QueryScreen): void {
  for (const state of ['loading', 'error', 'offline'] as const) {
    scene(`${name}-${state}`, async ({ createWarehouse, openDevice }) => {
      const device = await openDevice({ user: (await createWarehouse()).buyer });
      const { page } = device;
      await arrangeState(device, state, path);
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
