import { api } from './api';
import type { NotificationFeed } from './generated';
import { zNotificationFeed } from './generated/zod.gen';
import { saveForOffline } from './saveForOffline';

export const unreadCountApi = api.injectEndpoints({
  endpoints: build => ({
    getUnreadCount: build.query<number, void>({
      query: () => ({ path: '/notifications', params: { limit: 1 }, schema: zNotificationFeed }),
      transformResponse: (feed: NotificationFeed) => feed.unreadCount,
      providesTags: ['Notification'],
      onQueryStarted: saveForOffline,
    }),
  }),
});
