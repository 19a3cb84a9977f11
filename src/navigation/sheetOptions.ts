import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** The options of a route that renders a SheetScreen. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};
