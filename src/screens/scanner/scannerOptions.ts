import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/**
 * On iOS, a pushed screen would open behind the allocation sheet, and a full-screen modal would
 * remove the wedge input from the window.
 */
export const SCANNER_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'slide_from_bottom',
};
