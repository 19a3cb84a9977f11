import { useWindowDimensions } from 'react-native';

const LARGEST_FONT_SCALE_FOR_COLUMNS = 1.3;

/** Whether the text is too large for columns, so that a row should stack its parts. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGEST_FONT_SCALE_FOR_COLUMNS;
}
