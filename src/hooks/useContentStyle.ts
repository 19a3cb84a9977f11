import type { ViewStyle } from 'react-native';
import { CARD_GAP, GUTTER, MAXIMUM_CONTENT_WIDTH } from '../theme/tokens';
import { useBottomInset } from './useBottomInset';

/** The gutter and width of a screen's scrolling content. */
export function useContentStyle(): ViewStyle {
  return {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAXIMUM_CONTENT_WIDTH,
    gap: CARD_GAP,
    padding: GUTTER,
    paddingBottom: GUTTER + useBottomInset(),
  };
}
