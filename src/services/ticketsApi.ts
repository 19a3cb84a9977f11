import { z } from 'zod';
import { api, cursorPagination } from './api';
import type { Ticket, TicketStatus, PageTicketSummary } from './generated';
import { zTicket, zPageTicketSummary } from './generated/zod.gen';

interface TicketFilter {
  siteId: string;
  status?: TicketStatus;
  search: string;
}

export const ticketsApi = api.injectEndpoints({
  endpoints: build => ({
    listTickets: build.infiniteQuery<PageTicketSummary, TicketFilter, string | null>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        path: '/tickets',
        params: { ...queryArg, cursor: pageParam },
        schema: zPageTicketSummary,
      }),
      providesTags: ['Ticket'],
    }),
    getTicket: build.query<Ticket, string>({
      query: ticketId => ({ path: `/tickets/${ticketId}`, schema: zTicket }),
      providesTags: ['Ticket'],
    }),
    markTicketRead: build.mutation<void, string>({
      query: ticketId => ({ path: `/tickets/${ticketId}/read`, method: 'POST', schema: z.void() }),
      invalidatesTags: (_result, error) => (error ? [] : ['Ticket', 'SiteSummary']),
    }),
  }),
});

export const { useListTicketsInfiniteQuery, useGetTicketQuery, useMarkTicketReadMutation } =
  ticketsApi;
