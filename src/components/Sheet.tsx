import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { Overlay } from './Overlay';
import { SHEET_ANIMATION_MS, SheetPanel, type SheetProps } from './SheetPanel';
import { ToastOutlet } from './ToastOutlet';

export function Sheet(props: SheetProps) {
  // Keeps the sheet mounted while it slides out.
  const wasOpen = useDebouncedValue(props.isOpen, SHEET_ANIMATION_MS);
  if (!props.isOpen && !wasOpen) {
    return null;
  }
  return (
    <Overlay label={props.title} onRequestClose={props.onClose}>
      <SheetPanel {...props} />
      {props.isOpen && <ToastOutlet />}
    </Overlay>
  );
}
