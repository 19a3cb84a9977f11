import { createContext } from 'react';

/** Hides or shows the enclosing Overlay, which keeps its state. Undefined outside an Overlay. */
export const OverlayContext = createContext<((isHidden: boolean) => void) | undefined>(undefined);
