import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCurrentSite } from '../../features/sites/useCurrentSite';
import { useOpenTab } from '../useOpenTab';
import { getTargetRoute } from './getTargetRoute';
import { useTargetState } from './TargetContext';

/** Opens the pending target once its site is the current one. The stack's first screen calls it. */
export function usePendingTarget(): void {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const site = useCurrentSite();
  const { pendingTarget, setPendingTarget } = useTargetState();

  useEffect(() => {
    if (pendingTarget?.siteId !== site.id) {
      return;
    }
    setPendingTarget(null);
    const { name, params } = getTargetRoute(pendingTarget);
    if (name === 'Cart') {
      openTab(name);
    } else {
      navigation.dispatch(CommonActions.navigate(name, params));
    }
  }, [pendingTarget, site.id, navigation, openTab, setPendingTarget]);
}
