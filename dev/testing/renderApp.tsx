import { CommonActions } from '@react-navigation/native';
import { act, cleanup, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { App } from '../../src/App';
import { syncCatalog } from '../../src/features/catalog/syncCatalog';
import { signIn } from '../../src/features/session/sessionThunks';
import { refreshSites, switchSite } from '../../src/features/sites/sitesThunks';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { RootStackParameters, TabParameters } from '../../src/navigation/routes';
import type { Services } from '../../src/platform/services';
import { api } from '../../src/services/api';
import { getSharedStore } from '../../src/store';
import { createTestDevice, type TestDevice } from './createTestDevice';
import { createTestServer, type ServerRecords } from './createTestServer';
import type { TestServer } from './TestServer';

interface RenderAppOptions extends Partial<ServerRecords> {
  /** If false, the app starts at the sign-in screen. Otherwise it starts at the first site's Home. */
  isSignedIn?: boolean;
  /** Sets responses and device behavior before the app starts. */
  arrange?(context: { server: TestServer; device: TestDevice }): void;
}

type Destination = {
  [Name in keyof RootStackParameters]: undefined extends RootStackParameters[Name]
    ? [name: Name, parameters?: RootStackParameters[Name]]
    : [name: Name, parameters: RootStackParameters[Name]];
}[keyof RootStackParameters];

const launchedServices: Services[] = [];

// RTK Query keeps a timer for each unused cache entry, which would keep Jest from exiting.
afterEach(async () => {
  cleanup();
  for (const services of launchedServices.splice(0)) {
    (await getSharedStore(services)).dispatch(api.util.resetApiState());
  }
});

async function signInAtFirstSite(services: Services, { user, sites }: ServerRecords) {
  const { dispatch } = await getSharedStore(services);
  await dispatch(signIn({ token: 'session-token', user }));
  await dispatch(refreshSites());
  if (sites[0]) {
    await dispatch(switchSite(sites[0].id));
    await dispatch(syncCatalog());
  }
}

async function launchApp(services: TestDevice['services']) {
  launchedServices.push(services);
  services.hideLaunchScreen.mockClear();
  render(<App services={services} />);
  await waitFor(() => expect(services.hideLaunchScreen).toHaveBeenCalled());
}

async function navigate(...[name, parameters]: Destination) {
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await act(async () =>
    navigationRef.dispatch(CommonActions.navigate(name, parameters, { pop: true })),
  );
}

/** Starts the whole app on a test device that is connected to a test server. */
export async function renderApp({ isSignedIn = true, arrange, ...initial }: RenderAppOptions = {}) {
  // The socket, the queue and the database update the app at any time, as they do on a phone.
  // Tests wait for the outcome with findBy and waitFor, so React need not ask for act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  const { server, records } = createTestServer(initial);
  const device = createTestDevice(server);
  arrange?.({ server, device });
  if (isSignedIn) {
    await signInAtFirstSite(device.services, records);
  }
  await launchApp(device.services);

  return {
    server,
    records,
    device,
    user: userEvent.setup(),
    navigate,
    openTab: (tabName: keyof TabParameters) => navigate('Tabs', { screen: tabName }),
    /** A new `Services` object gets a new store, so only what the app has saved remains. */
    async restart() {
      screen.unmount();
      await launchApp({ ...device.services });
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;
