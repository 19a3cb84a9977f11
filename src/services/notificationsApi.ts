import { z } from 'zod';
import { api, cursorPagination } from './api';
import type { NotificationFeed } from './generated';
import { zNotificationFeed } from './generated/zod.gen';
import { saveForOffline } from './saveForOffline';

export const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    listNotifications: build.infiniteQuery<NotificationFeed, void, string | null>({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({
        path: '/notifications',
        params: { cursor: pageParam },
        schema: zNotificationFeed,
      }),
      providesTags: ['Notification'],
      onQueryStarted: saveForOffline,
    }),
    markNotificationRead: build.mutation<void, string>({
      query: id => ({ path: `/notifications/${id}/read`, method: 'POST', schema: z.void() }),
      invalidatesTags: ['Notification'],
    }),
    markAllNotificationsRead: build.mutation<void, void>({
      query: () => ({ path: '/notifications/read', method: 'POST', schema: z.void() }),
      invalidatesTags: ['Notification'],
    }),
  }),
});

export const {
  useListNotificationsInfiniteQuery,
  useMarkNotificationReadMutation,
  useMarkAllNotificationsReadMutation,
} = notificationsApi;
