import { act, render } from '@testing-library/react-native';
import { Camera, useCameraDevice, type CameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput, type Barcode } from 'react-native-vision-camera-barcode-scanner';
import { ScannerView } from './ScannerView';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

function renderScanner({ hasTorch }: { hasTorch: boolean }) {
  jest.mocked(useCameraDevice).mockReturnValue({ hasTorch } as CameraDevice);
  const onBarcodesDetected = jest.fn();
  render(
    <ScannerView isActive isTorchOn onBarcodesDetected={onBarcodesDetected} onError={jest.fn()} />,
  );
  return { onBarcodesDetected };
}

function getCameraProps() {
  return jest.mocked(Camera).mock.lastCall?.[0];
}

describe('ScannerView', () => {
  it('reports the barcodes of a frame that have text', () => {
    const { onBarcodesDetected } = renderScanner({ hasTorch: true });
    const barcodes = [{ rawValue: 'BIN-1' }, { rawValue: undefined }] as Barcode[];

    jest.mocked(useBarcodeScannerOutput).mock.lastCall?.[0].onBarcodeScanned(barcodes);

    expect(onBarcodesDetected).toHaveBeenCalledWith(['BIN-1']);
  });

  it('sets the torch only once the camera has started', () => {
    renderScanner({ hasTorch: true });
    expect(getCameraProps()).toMatchObject({ torchMode: undefined });

    act(() => getCameraProps()?.onStarted?.());

    expect(getCameraProps()).toMatchObject({ torchMode: 'on' });
  });

  it('sets no torch mode on a camera without a torch', () => {
    renderScanner({ hasTorch: false });

    act(() => getCameraProps()?.onStarted?.());

    expect(getCameraProps()).toMatchObject({ torchMode: undefined });
  });
});
