import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useServices } from '../../context/ServicesContext';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { FailureScreen } from './FailureScreen';

/** Shown when the saved state cannot be restored, so it uses neither the store nor its theme. */
export function LaunchFailureScreen({ resetErrorBoundary }: FallbackProps) {
  const services = useServices();

  useEffect(() => {
    services.hideLaunchScreen();
  }, [services]);

  return (
    <ThemeProvider preference="system">
      <FailureScreen
        title="Stowline couldn't start"
        message="The work saved on this device couldn't be read. If trying again doesn't help, free up some storage or restart the device."
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
    </ThemeProvider>
  );
}
