import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { ScannerViewProps } from '../scanner';

// A new array would recreate the scanner and restart the camera.
const BARCODE_FORMATS: TargetBarcodeFormat[] = [
  'qr-code',
  'data-matrix',
  'code-128',
  'code-39',
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'itf',
];

export function ScannerView({
  isActive,
  isTorchOn,
  onBarcodesDetected,
  onTorchDetected,
  onError,
}: ScannerViewProps) {
  const device = useCameraDevice('back');
  const [isRunning, setIsRunning] = useState(false);
  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      // rawValue keeps the separators of GS1 and ECIA labels. It is absent for binary content.
      const values = barcodes.flatMap(barcode => barcode.rawValue ?? []);
      if (values.length > 0) {
        onBarcodesDetected(values);
      }
    },
    onError,
  });

  const hasTorch = device?.hasTorch;
  useEffect(() => {
    if (hasTorch !== undefined) {
      onTorchDetected?.(hasTorch);
    }
  }, [hasTorch, onTorchDetected]);

  if (device === undefined) {
    return null;
  }
  // Setting any torch mode, "off" included, fails on a stopped camera or one without a torch.
  const canSetTorch = isActive && isRunning && hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[scannerOutput]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      // Android's default SurfaceView ignores rounded corners and screen transitions.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
