import { useEffect } from 'react';
import type {
  CameraScanner,
  HardwareScannerInputProps,
  ScannerViewProps,
} from '../../src/platform/scanner';

/** A component that renders nothing, and the props of its instances that are active. */
function createInputSource<Props extends { isActive: boolean }>() {
  const activeProps = new Set<Props>();
  function InputSource(props: Props) {
    useEffect(() => {
      if (props.isActive) {
        activeProps.add(props);
      }
      return () => {
        activeProps.delete(props);
      };
    }, [props]);
    return null;
  }
  return { InputSource, getActiveProps: () => [...activeProps] };
}

export function createTestScanner() {
  const cameraSource = createInputSource<ScannerViewProps>();
  const wedgeSource = createInputSource<HardwareScannerInputProps>();

  const cameraScanner = {
    requestPermission: jest.fn<ReturnType<CameraScanner['requestPermission']>, []>(
      async () => 'granted',
    ),
    openSystemSettings: jest.fn(async () => {}),
    ScannerView: cameraSource.InputSource,
  } satisfies CameraScanner;

  const camera = {
    isActive: () => cameraSource.getActiveProps().length > 0,
    isTorchOn: () => cameraSource.getActiveProps().some(props => props.isTorchOn),
    /** Reports one frame that contains `values`. */
    emitFrame: (...values: string[]) =>
      cameraSource.getActiveProps().forEach(props => props.onBarcodesDetected(values)),
    emitError: (error: Error) =>
      cameraSource.getActiveProps().forEach(props => props.onError(error)),
  };

  const wedge = {
    isActive: () => wedgeSource.getActiveProps().length > 0,
    emitScan: (value: string) => wedgeSource.getActiveProps().forEach(props => props.onScan(value)),
  };

  return { cameraScanner, HardwareScannerInput: wedgeSource.InputSource, camera, wedge };
}
