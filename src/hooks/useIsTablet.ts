import { useWindowDimensions } from 'react-native';
import { useIsShortWindow } from './useIsShortWindow';

const MINIMUM_TABLET_WIDTH = 740;

/** Whether the window has room for a permanent drawer and two panes. */
export function useIsTablet(): boolean {
  const { width } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  return width >= MINIMUM_TABLET_WIDTH && !isShortWindow;
}
