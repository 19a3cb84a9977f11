import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useLayoutEffect, useRef } from 'react';
import { WedgeScannerContext } from '../../context/WedgeScannerContext';

/** Calls `onScan` with each code from a keyboard-wedge scanner while the screen is focused. */
export function useWedgeScans(onScan: (text: string) => void, isEnabled = true): void {
  const subscribe = useContext(WedgeScannerContext);
  if (subscribe === null) {
    throw new Error('useWedgeScans was called outside WedgeScannerProvider');
  }
  const latestHandler = useRef(onScan);
  useLayoutEffect(() => {
    latestHandler.current = onScan;
  });

  // Unlike useIsFocused, this does not render the screen again when the user leaves it.
  useFocusEffect(
    useCallback(
      () => (isEnabled ? subscribe(text => latestHandler.current(text)) : undefined),
      [isEnabled, subscribe],
    ),
  );
}
