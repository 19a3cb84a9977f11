import { useWindowDimensions } from 'react-native';

const MINIMUM_REGULAR_HEIGHT = 500;

/** Whether height is scarce, as on a phone in landscape. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MINIMUM_REGULAR_HEIGHT;
}
