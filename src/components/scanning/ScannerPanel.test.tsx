import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, type AppStateStatus, View } from 'react-native';
import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { createTestServer } from '../../../dev/testing/createTestServer';
import { ServicesContext } from '../../context/ServicesContext';
import { WedgeScannerProvider } from '../../context/WedgeScannerContext';
import type { ScanHandler, ScanResult } from '../../hooks/scanning/scanResult';
import { STATUS_DURATION_MS } from '../../hooks/scanning/useScanResults';
import { useScanner } from '../../hooks/scanning/useScanner';
import type { CameraPermission } from '../../platform/scanner';
import { ScannerPanel } from './ScannerPanel';

const Stack = createNativeStackNavigator<{ Restock: undefined; Settings: undefined }>();

function matchBins({ text }: { text: string }): ScanResult {
  return text.startsWith('BIN')
    ? { status: 'matched', title: `Added ${text}` }
    : { status: 'notFound', title: `Unknown ${text}` };
}

function getFrame(status: string) {
  return screen.getByTestId(`scan-frame-${status}`, { includeHiddenElements: true });
}

async function renderPanel({
  permission = 'granted' as CameraPermission,
  handler = matchBins as ScanHandler,
} = {}) {
  const device = createTestDevice(createTestServer().server);
  device.services.cameraScanner.requestPermission.mockResolvedValue(permission);
  const navigationRef = createNavigationContainerRef();
  const handleScan = jest.fn(handler);

  function PanelScreen() {
    return <ScannerPanel scanner={useScanner(handleScan)} prompt="Scan a bin label" />;
  }
  render(
    <ServicesContext value={device.services}>
      <WedgeScannerProvider>
        <NavigationContainer ref={navigationRef}>
          <Stack.Navigator>
            <Stack.Screen name="Restock" component={PanelScreen} />
            <Stack.Screen name="Settings">{() => <View />}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </WedgeScannerProvider>
    </ServicesContext>,
  );
  await act(async () => {});

  return {
    ...device,
    user: userEvent.setup(),
    getHandledCodes: () => handleScan.mock.calls.map(([barcode]) => barcode.text),
    showFrame: (...values: string[]) => act(async () => device.camera.emitFrame(...values)),
    scanWithWedge: (value: string) => act(async () => device.wedge.emitScan(value)),
    openOtherScreen: () => act(async () => navigationRef.navigate('Settings')),
  };
}

function setAppState(state: AppStateStatus) {
  return act(async () => {
    AppState.currentState = state;
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state));
  });
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(AppState.addEventListener).mockClear();
  AppState.currentState = 'active';
});

afterEach(() => jest.useRealTimers());

describe('camera scans', () => {
  it('handles a code in 30 consecutive frames once', async () => {
    const { showFrame, getHandledCodes } = await renderPanel();

    for (let frameIndex = 0; frameIndex < 30; frameIndex += 1) {
      await showFrame('BIN-1');
      await act(() => jest.advanceTimersByTimeAsync(100));
    }

    expect(getHandledCodes()).toEqual(['BIN-1']);
  });

  it('stops at the first known code of a label with several', async () => {
    const { showFrame, getHandledCodes } = await renderPanel();

    await showFrame('SERIAL-9', 'BIN-1', 'BIN-1-ALIAS');

    expect(getHandledCodes()).toEqual(['SERIAL-9', 'BIN-1']);
    expect(screen.getByText('Added BIN-1')).toBeOnTheScreen();
  });

  it('reports no error for an unknown code beside one that matched', async () => {
    const { showFrame } = await renderPanel();
    await showFrame('BIN-1');

    await showFrame('BIN-1', 'SERIAL-9');

    expect(screen.getByText('Added BIN-1')).toBeOnTheScreen();
  });

  it('ignores codes while a choice is open', async () => {
    const choices = [{ key: 'a', title: 'Cable', icon: 'barcode' as const, onSelect: jest.fn() }];
    const { showFrame, getHandledCodes } = await renderPanel({
      handler: () => ({ status: 'matched', title: '2 matches', choices }),
    });
    await showFrame('BIN-1');

    await showFrame('BIN-2');

    expect(getHandledCodes()).toEqual(['BIN-1']);
  });
});

describe('wedge scans', () => {
  it('handles the same code each time', async () => {
    const { scanWithWedge, getHandledCodes } = await renderPanel();

    await scanWithWedge('BIN-1');
    await scanWithWedge('BIN-1');

    expect(getHandledCodes()).toEqual(['BIN-1', 'BIN-1']);
  });

  it('starts a code only after the previous one is handled', async () => {
    const { scanWithWedge, getHandledCodes } = await renderPanel({
      handler: () => new Promise(() => {}),
    });

    await scanWithWedge('BIN-1');
    await scanWithWedge('BIN-2');

    expect(getHandledCodes()).toEqual(['BIN-1']);
  });

  it('stops listening when the screen loses focus', async () => {
    const { openOtherScreen, wedge } = await renderPanel();

    await openOtherScreen();

    expect(wedge.isActive()).toBe(false);
  });
});

describe('feedback', () => {
  it('plays a distinct haptic for ready, matched and not found', async () => {
    const { showFrame, services } = await renderPanel();

    await showFrame('BIN-1');
    await showFrame('OTHER');

    expect(services.haptics.play.mock.calls).toEqual([['selection'], ['success'], ['error']]);
  });

  it('announces a result', async () => {
    const { showFrame } = await renderPanel();

    await showFrame('BIN-7');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Added BIN-7');
  });

  it('colours the frame for a result', async () => {
    const { showFrame } = await renderPanel();

    await showFrame('OTHER');

    expect(getFrame('notFound')).toBeOnTheScreen();
  });

  it('returns the frame to ready after a result', async () => {
    const { showFrame } = await renderPanel();
    await showFrame('OTHER');

    await act(() => jest.advanceTimersByTimeAsync(STATUS_DURATION_MS));

    expect(getFrame('ready')).toBeOnTheScreen();
  });

  it('explains a handler that throws, without its error text', async () => {
    const { showFrame } = await renderPanel({
      handler: () => Promise.reject(new Error('SQLITE_BUSY')),
    });

    await showFrame('BIN-1');

    expect(screen.getByText("That scan didn't work")).toBeOnTheScreen();
    expect(screen.queryByText(/SQLITE_BUSY/)).toBeNull();
  });

  it("removes a result's action once it is pressed", async () => {
    const action = { label: 'Undo', onPress: jest.fn() };
    const { showFrame, user } = await renderPanel({
      handler: () => ({ status: 'matched', title: 'Added', action }),
    });
    await showFrame('BIN-1');

    await user.press(getButton('Undo'));

    expect(action.onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('the camera', () => {
  it('stops when the screen loses focus', async () => {
    const { openOtherScreen, camera } = await renderPanel();

    await openOtherScreen();

    expect(camera.isActive()).toBe(false);
  });

  it('stops when the app goes to the background', async () => {
    const { camera } = await renderPanel();

    await setAppState('background');

    expect(camera.isActive()).toBe(false);
  });

  it('stops when the user hides it', async () => {
    const { camera, user } = await renderPanel();

    await user.press(getButton('Hide camera'));

    expect(camera.isActive()).toBe(false);
  });

  it('turns the torch on', async () => {
    const { camera, user } = await renderPanel();

    await user.press(getButton('Turn torch on'));

    expect(camera.isTorchOn()).toBe(true);
  });

  it('can be started again after a failure', async () => {
    const { camera, user } = await renderPanel();
    act(() => camera.emitError(new Error('camera in use')));

    await user.press(getButton('Try again'));

    expect(camera.isActive()).toBe(true);
  });

  it('links to the system settings when it is denied', async () => {
    const { services, user } = await renderPanel({ permission: 'denied' });

    await user.press(getButton('Open Settings'));

    expect(services.cameraScanner.openSystemSettings).toHaveBeenCalled();
  });

  it('keeps the link to the system settings after a scan', async () => {
    const { scanWithWedge } = await renderPanel({ permission: 'denied' });

    await scanWithWedge('BIN-1');

    expect(getButton('Open Settings')).toBeOnTheScreen();
  });

  it('starts when the user returns after allowing it', async () => {
    const { services, camera } = await renderPanel({ permission: 'denied' });
    await setAppState('background');
    services.cameraScanner.requestPermission.mockResolvedValue('granted');

    await setAppState('active');

    expect(camera.isActive()).toBe(true);
  });
});

describe('manual entry', () => {
  it('is one tap away', async () => {
    const { user, getHandledCodes } = await renderPanel();

    await user.press(getButton('Type a code'));
    await user.type(screen.getByLabelText('Code on the label'), 'BIN-1', { submitEditing: true });

    expect(getHandledCodes()).toEqual(['BIN-1']);
  });

  it.each(['denied', 'unavailable'] as const)('shows when the camera is %s', async permission => {
    await renderPanel({ permission });

    expect(screen.getByLabelText('Code on the label')).toBeOnTheScreen();
  });
});
