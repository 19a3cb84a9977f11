import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { WedgeScannerContext } from '../../context/WedgeScannerContext';

/** Calls `onScan` with each code from a keyboard-wedge scanner while the screen is focused. */
export function useWedgeScans(onScan: (text: string) => void, isEnabled = true): void {
  const subscribe = useContext(WedgeScannerContext);
  if (subscribe === null) {
    throw new Error('useWedgeScans was called outside WedgeScannerProvider');
  }
  const isListening = useIsFocused() && isEnabled;
  const handleScan = useEffectEvent(onScan);

  useEffect(
    () => (isListening ? subscribe(text => handleScan(text)) : undefined),
    [isListening, subscribe],
  );
}
