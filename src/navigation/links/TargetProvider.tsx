import { type PropsWithChildren, useCallback, useEffect, useMemo, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { isSiteLink, type LinkTarget, parseLink } from '../../domain/links';
import { selectUser } from '../../features/session/sessionSlice';
import { selectCurrentSiteId } from '../../features/sites/sitesSlice';
import { switchToPermittedSite } from '../../features/sites/switchToPermittedSite';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useToast } from '../../hooks/useToast';
import { useDiscardConfirmation } from '../../hooks/useUnsavedWorkGuard';
import { TargetContext } from './TargetContext';
import { usePushBanner } from './usePushBanner';

function useIncomingLinks(openLink: (url: string) => void) {
  const { incomingLinks } = useServices();
  useEffect(() => {
    void incomingLinks.getLaunchUrl().then(url => url && openLink(url));
    return incomingLinks.subscribe(openLink);
  }, [incomingLinks, openLink]);
}

function useSwitchToTargetSite(target: LinkTarget | null, onRefused: (target: LinkTarget) => void) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const confirmDiscard = useDiscardConfirmation();
  const isSignedIn = useAppSelector(state => selectUser(state) !== null);
  const currentSiteId = useAppSelector(selectCurrentSiteId);

  useEffect(() => {
    async function switchToSite(linkTarget: LinkTarget) {
      if (!(await confirmDiscard())) {
        onRefused(linkTarget);
        return;
      }
      const site = await dispatch(switchToPermittedSite(linkTarget.siteId));
      if (site === null) {
        onRefused(linkTarget);
        showToast({ tone: 'warning', message: "That item is at a site you don't have access to." });
      } else if (currentSiteId !== null) {
        showToast({ tone: 'info', message: `Switched to ${site.name}` });
      }
    }

    if (target !== null && isSignedIn && target.siteId !== currentSiteId) {
      void switchToSite(target);
    }
  }, [target, isSignedIn, currentSiteId, confirmDiscard, dispatch, onRefused, showToast]);
}

/**
 * Receives links and push messages, and opens their target's site. It sits above the navigator,
 * which a site switch replaces; `usePendingTarget` then opens the screen from inside the new one.
 */
export function TargetProvider({ children }: PropsWithChildren) {
  const showToast = useToast();
  const [pendingTarget, setPendingTarget] = useState<LinkTarget | null>(null);
  const state = useMemo(() => ({ pendingTarget, setPendingTarget }), [pendingTarget]);
  // A newer link may have replaced the refused one while the user was being asked.
  const clearTarget = useCallback(
    (refusedTarget: LinkTarget) =>
      setPendingTarget(target => (target === refusedTarget ? null : target)),
    [],
  );

  const openLink = useCallback(
    (url: string) => {
      const target = parseLink(url);
      if (target !== null) {
        setPendingTarget(target);
      } else if (isSiteLink(url)) {
        showToast({ tone: 'warning', message: "That link can't be opened. It may be incomplete." });
      }
    },
    [showToast],
  );

  useIncomingLinks(openLink);
  usePushBanner(openLink);
  useSwitchToTargetSite(pendingTarget, clearTarget);

  return <TargetContext value={state}>{children}</TargetContext>;
}
