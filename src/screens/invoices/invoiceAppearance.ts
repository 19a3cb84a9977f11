import { isBefore, parseISO, startOfToday } from 'date-fns';
import type { StatusAppearance } from '../../components';
import { formatCount } from '../../domain/formatQuantity';
import type { InvoiceStatus, InvoiceSummary } from '../../services/generated';

export const INVOICE_STATUSES: Record<InvoiceStatus, StatusAppearance> = {
  open: { label: 'Open', tone: 'info', icon: 'clock-outline' },
  paid: { label: 'Paid', tone: 'success', icon: 'check-circle-outline' },
};

export const OVERDUE: StatusAppearance = {
  label: 'Overdue',
  tone: 'danger',
  icon: 'calendar-alert',
};

export function isOverdue({ status, dueDate }: InvoiceSummary): boolean {
  return status === 'open' && dueDate !== null && isBefore(parseISO(dueDate), startOfToday());
}

export function describeFlaggedLines(flaggedLineCount: number): string {
  return formatCount(flaggedLineCount, 'line differs', 'lines differ');
}
