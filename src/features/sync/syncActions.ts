import { createAction } from '@reduxjs/toolkit';
import type { LiveEvent } from '../../services/generated';

export const liveEventReceived = createAction<LiveEvent>('sync/liveEventReceived');

/** Events may have been missed: the app was launched, foregrounded, reconnected or changed site. */
export const siteRefreshStarted = createAction<{ siteId: string }>('sync/siteRefreshStarted');
