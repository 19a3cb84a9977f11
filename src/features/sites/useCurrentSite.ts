import { useState } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { Site } from '../../services/generated';
import { selectCurrentSite } from './sitesSlice';

/** For screens that need a site. One that is closing after a sign-out keeps the site it had. */
export function useCurrentSite(): Site {
  const currentSite = useAppSelector(selectCurrentSite);
  const [initialSite] = useState(currentSite);
  const site = currentSite ?? initialSite;
  if (site === null) {
    throw new Error('useCurrentSite was called while no site is selected');
  }
  return site;
}
