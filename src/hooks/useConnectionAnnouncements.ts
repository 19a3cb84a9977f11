import { useEffect, useRef } from 'react';
import { announce } from '../components/announce';
import { selectIsOffline } from '../features/connectivity/connectivitySlice';
import { useAppSelector } from './useAppSelector';

/** Tells a screen reader what the offline strip shows to other users. */
export function useConnectionAnnouncements(): void {
  const isOffline = useAppSelector(selectIsOffline);
  const wasOffline = useRef(false);

  useEffect(() => {
    if (isOffline !== wasOffline.current) {
      announce(isOffline ? 'Working offline' : 'Back online');
    }
    wasOffline.current = isOffline;
  }, [isOffline]);
}
