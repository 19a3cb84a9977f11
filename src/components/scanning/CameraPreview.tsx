import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { Camera } from '../../hooks/scanning/useCamera';
import type { Scanner } from '../../hooks/scanning/useScanner';
import { CAMERA_COLORS } from './scanAppearance';

/** The camera's picture, behind its siblings. It sends each frame's codes to `scanner`. */
export function CameraPreview({ camera, scanner }: { camera: Camera; scanner: Scanner }) {
  const { ScannerView } = useServices().cameraScanner;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: CAMERA_COLORS.background }]}>
      {camera.isPermitted && (
        <ScannerView
          isActive={camera.isActive}
          isTorchOn={camera.isTorchOn}
          onBarcodesDetected={scanner.submitFrame}
          onTorchDetected={camera.setHasTorch}
          onError={camera.reportFailure}
        />
      )}
    </View>
  );
}
