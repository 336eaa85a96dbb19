import type {
  CatalogImportStatus,
  OperatorOrderLine,
  OperatorShopper,
  OrderStatus,
  ProductRequestStatus,
  SellerApplicationStatus,
  TicketStatus,
} from 'wislet-client/types';

/** warning marks a status that needs operator action, and info a final status. */
export type Tone = 'primary' | 'warning' | 'error' | 'info';

export interface StatusAppearance {
  label: string;
  tone: Tone;
}

export const ORDER_STATUSES: Record<OrderStatus, StatusAppearance> = {
  placed: { label: 'Placed', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'primary' },
  purchased_from_supplier: { label: 'Purchased', tone: 'primary' },
  in_transit: { label: 'In transit', tone: 'primary' },
  arrived_lebanon: { label: 'Arrived in Lebanon', tone: 'primary' },
  out_for_delivery: { label: 'Out for delivery', tone: 'primary' },
  delivered: { label: 'Delivered', tone: 'info' },
  cancelled: { label: 'Cancelled', tone: 'error' },
  delivery_failed: { label: 'Delivery failed', tone: 'error' },
};

/** An order of only Lebanese stores does not travel to Lebanon. */
export function getOrderStatus(status: OrderStatus, isLocal: boolean): StatusAppearance {
  return isLocal && status === 'arrived_lebanon'
    ? { label: 'Ready for delivery', tone: 'primary' }
    : ORDER_STATUSES[status];
}

export const LINE_DISPOSITIONS: Record<NonNullable<OperatorOrderLine['disposition']>, StatusAppearance> = {
  pending: { label: 'To restock', tone: 'warning' },
  restocked: { label: 'Restocked', tone: 'primary' },
  written_off: { label: 'Written off', tone: 'info' },
};

export const TICKET_STATUSES: Record<TicketStatus, StatusAppearance> = {
  open: { label: 'Open', tone: 'warning' },
  answered: { label: 'Answered', tone: 'primary' },
  closed: { label: 'Closed', tone: 'info' },
};

export const APPLICATION_STATUSES: Record<SellerApplicationStatus, StatusAppearance> = {
  submitted: { label: 'Submitted', tone: 'warning' },
  under_review: { label: 'Under review', tone: 'warning' },
  approved: { label: 'Approved', tone: 'primary' },
  rejected: { label: 'Rejected', tone: 'error' },
};

export const IMPORT_STATUSES: Record<CatalogImportStatus, StatusAppearance> = {
  previewed: { label: 'Preview', tone: 'warning' },
  running: { label: 'Importing', tone: 'primary' },
  completed: { label: 'Imported', tone: 'info' },
  failed: { label: 'Failed', tone: 'error' },
};

export function getSaleStatus(isListed: boolean): StatusAppearance {
  return isListed ? { label: 'For sale', tone: 'primary' } : { label: 'Not for sale', tone: 'info' };
}

export function getShopperStatus({ suspendedAt, deletionRequestedAt }: OperatorShopper): StatusAppearance {
  if (deletionRequestedAt !== null) {
    return { label: 'Account deleted', tone: 'info' };
  }
  return suspendedAt === null ? { label: 'Active', tone: 'primary' } : { label: 'Suspended', tone: 'error' };
}

export function getStoreStatus(isPaused: boolean): StatusAppearance {
  return isPaused ? { label: 'Paused', tone: 'warning' } : { label: 'Open', tone: 'primary' };
}

export const REQUEST_STATUSES: Record<ProductRequestStatus, StatusAppearance> = {
  open: { label: 'Open', tone: 'warning' },
  answered: { label: 'Answered', tone: 'primary' },
  declined: { label: 'Declined', tone: 'info' },
};
