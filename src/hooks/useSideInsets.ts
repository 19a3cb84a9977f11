import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The padding that keeps content clear of the camera cutout in landscape. */
export function useSideInsets() {
  const { left, right } = useSafeAreaInsets();
  return { paddingLeft: left, paddingRight: right };
}
