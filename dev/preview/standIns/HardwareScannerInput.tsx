import { useEffect, useEffectEvent } from 'react';
import type { HardwareScannerInputProps } from '../../../src/platform/scanner';
import { getDevice } from '../device';

// Long enough for a person to imitate a scanner on the keyboard.
const KEYSTROKE_TIMEOUT_MS = 1000;
const TERMINATOR_KEYS = ['Enter', 'Tab'];

function createKeyListener(onScan: (value: string) => void): (event: KeyboardEvent) => void {
  let typedText = '';
  let lastKeyTime = 0;
  return event => {
    if (document.activeElement?.matches('input, textarea') || event.ctrlKey || event.metaKey) {
      return;
    }
    const prefix = event.timeStamp - lastKeyTime > KEYSTROKE_TIMEOUT_MS ? '' : typedText;
    lastKeyTime = event.timeStamp;
    typedText = event.key.length === 1 ? prefix + event.key : prefix;
    if (prefix === '') {
      return;
    }
    // Inside a code, Space and Enter must not press the button that has focus.
    event.preventDefault();
    event.stopPropagation();
    if (TERMINATOR_KEYS.includes(event.key)) {
      typedText = '';
      onScan(prefix);
    }
  };
}

/** Reads a keyboard-wedge scanner from the document's key events. */
export function HardwareScannerInput({ isActive, onScan }: HardwareScannerInputProps) {
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const listener = createKeyListener(reportScan);
    document.addEventListener('keydown', listener, { capture: true });
    const unsubscribe = getDevice().hardwareScans.subscribe(reportScan);
    return () => {
      document.removeEventListener('keydown', listener, { capture: true });
      unsubscribe();
    };
  }, [isActive]);

  return null;
}
