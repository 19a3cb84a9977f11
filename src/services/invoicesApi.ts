import { api, cursorPagination } from './api';
import type { Invoice, InvoiceStatus, PageInvoiceSummary } from './generated';
import { zInvoice, zPageInvoiceSummary } from './generated/zod.gen';

interface InvoiceFilter {
  siteId: string;
  status?: InvoiceStatus;
  search: string;
}

// A receipt changes which lines are flagged, so invoices also reload when a shipment changes.
const INVOICE_TAGS = ['Invoice', 'Shipment'] as const;

const invoicesApi = api.injectEndpoints({
  endpoints: build => ({
    listInvoices: build.infiniteQuery<PageInvoiceSummary, InvoiceFilter, string | null>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        path: '/invoices',
        params: { ...queryArg, cursor: pageParam },
        schema: zPageInvoiceSummary,
      }),
      providesTags: INVOICE_TAGS,
    }),
    getInvoice: build.query<Invoice, string>({
      query: invoiceId => ({ path: `/invoices/${invoiceId}`, schema: zInvoice }),
      providesTags: INVOICE_TAGS,
    }),
  }),
});

export const { useListInvoicesInfiniteQuery, useGetInvoiceQuery } = invoicesApi;
