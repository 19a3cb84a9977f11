import type { IconName, StatusAppearance } from '../../components';
import type { TicketCategory, TicketStatus } from '../../services/generated';

export const TICKET_STATUSES: Record<TicketStatus, StatusAppearance> = {
  open: { label: 'Open', tone: 'info', icon: 'message-processing-outline' },
  awaiting_user: { label: 'Awaiting you', tone: 'warning', icon: 'reply-outline' },
  closed: { label: 'Closed', tone: 'neutral', icon: 'check-circle-outline' },
};

export const TICKET_CATEGORIES: Record<TicketCategory, { label: string; icon: IconName }> = {
  order_issue: { label: 'Order issue', icon: 'package-variant' },
  quote: { label: 'Quote', icon: 'tag-text-outline' },
  product_info: { label: 'Product info', icon: 'information-outline' },
};
