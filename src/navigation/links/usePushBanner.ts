import { useEffect, useEffectEvent } from 'react';
import { shallowEqual } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { parseLink } from '../../domain/links';
import { subscribeToLiveMessages } from '../../features/notifications/subscribeToLiveMessages';
import { selectUser } from '../../features/session/sessionSlice';
import { selectCurrentSiteId } from '../../features/sites/sitesSlice';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useToast } from '../../hooks/useToast';
import type { PushMessage } from '../../platform/push';
import { useMarkNotificationReadMutation } from '../../services/notificationsApi';
import { navigationRef } from '../navigationRef';
import { getTargetRoute } from './getTargetRoute';

/** True if the open screen already shows the change: the feed, or the target itself. */
function isChangeOnScreen(url: string, currentSiteId: string | null): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  if (route?.name === 'Notifications') {
    return true;
  }
  const target = parseLink(url);
  if (target?.siteId !== currentSiteId) {
    return false;
  }
  const { name, params } = getTargetRoute(target);
  return route?.name === name && shallowEqual(route.params ?? {}, params);
}

/** Registers for push messages while a user is signed in, and shows each as a banner. */
export function usePushBanner(openLink: (url: string) => void): void {
  const dispatch = useAppDispatch();
  const services = useServices();
  const showToast = useToast();
  const userId = useAppSelector(state => selectUser(state)?.id);
  const currentSiteId = useAppSelector(selectCurrentSiteId);
  const [markRead] = useMarkNotificationReadMutation();

  const showBanner = useEffectEvent(({ title, url, notificationId }: PushMessage) => {
    function openMessage() {
      if (notificationId !== undefined) {
        markRead(notificationId);
      }
      openLink(url);
    }
    if (!isChangeOnScreen(url, currentSiteId)) {
      const action = { label: 'Open', onPress: openMessage };
      const hideBanner = showToast({ tone: 'info', message: title, action, isBackground: true });
      // It would otherwise cover the top of the next screen, which often shows the same change.
      const unsubscribe = navigationRef.addListener('state', () => {
        hideBanner();
        unsubscribe();
      });
    }
  });

  useEffect(() => {
    if (userId === undefined) {
      return;
    }
    const pushService = services.createPushService({
      onMessage: listener => dispatch(subscribeToLiveMessages(listener)),
    });
    void pushService.register();
    return pushService.onMessage(message => showBanner(message));
  }, [dispatch, services, userId]);
}
