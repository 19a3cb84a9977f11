import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { TabParameters } from './routes';

/** Returns a function that closes the screens above the tabs and selects a tab. */
export function useOpenTab(): (tabName: keyof TabParameters) => void {
  const navigation = useNavigation();
  return useCallback(
    tabName => navigation.navigate('Tabs', { screen: tabName }, { pop: true }),
    [navigation],
  );
}
