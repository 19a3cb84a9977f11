import { useWindowDimensions } from 'react-native';

const MINIMUM_TABLET_WIDTH = 740;
// Excludes large phones in landscape.
const MINIMUM_TABLET_HEIGHT = 500;

/** Whether the window has room for a permanent drawer and two panes. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MINIMUM_TABLET_WIDTH && height >= MINIMUM_TABLET_HEIGHT;
}
