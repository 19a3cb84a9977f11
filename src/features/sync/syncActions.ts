import { createAction } from '@reduxjs/toolkit';
import type { LiveEvent } from '../../services/generated';

export const liveEventReceived = createAction<LiveEvent>('sync/liveEventReceived');
