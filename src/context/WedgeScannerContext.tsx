import { createContext, useCallback, useState, type ReactNode } from 'react';
import type { Unsubscribe } from '../platform/subscription';
import { useServices } from './ServicesContext';

type WedgeListener = (text: string) => void;

/** Subscribes a listener to wedge scans. */
export const WedgeScannerContext = createContext<((listener: WedgeListener) => Unsubscribe) | null>(
  null,
);

/** Mounts the app's one wedge input, and gives each scan to the listener that subscribed last. */
export function WedgeScannerProvider({ children }: { children: ReactNode }) {
  const { HardwareScannerInput } = useServices();
  const [listeners, setListeners] = useState<WedgeListener[]>([]);

  const subscribe = useCallback((listener: WedgeListener) => {
    setListeners(current => [...current, listener]);
    return () => setListeners(current => current.filter(other => other !== listener));
  }, []);

  const activeListener = listeners[listeners.length - 1];
  return (
    <WedgeScannerContext value={subscribe}>
      {children}
      <HardwareScannerInput
        isActive={activeListener !== undefined}
        onScan={text => activeListener?.(text)}
      />
    </WedgeScannerContext>
  );
}
