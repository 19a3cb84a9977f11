import type { Camera, CameraProblem } from '../../hooks/scanning/useCamera';
import type { EmptyStateProps } from '../EmptyState';

export function describeCameraProblem(problem: CameraProblem, camera: Camera): EmptyStateProps {
  switch (problem) {
    case 'denied':
      return {
        icon: 'camera-off-outline',
        title: 'Camera access is off',
        message: 'Allow the camera in Settings to scan labels, or type the code.',
        action: { label: 'Open Settings', onPress: camera.openSettings },
      };
    case 'unavailable':
      return {
        icon: 'camera-off-outline',
        title: 'No camera on this device',
        message: 'Use a handheld scanner, or type the code.',
      };
    case 'failed':
      return {
        icon: 'camera-outline',
        title: 'The camera stopped',
        message: 'Another app may be using it. Try again, or type the code.',
        action: { label: 'Try again', onPress: camera.retry },
      };
  }
}
