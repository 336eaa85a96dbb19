import { formatUsd } from 'wislet-client/money';
import type { RefundMethod, ReturnReason, ReturnStatus, ReturnSummary } from 'wislet-client/types';
import type { StatusAppearance } from './statuses';

export const RETURN_STATUSES: Record<ReturnStatus, StatusAppearance> = {
  requested: { label: 'Requested', tone: 'warning' },
  approved: { label: 'Approved', tone: 'primary' },
  received: { label: 'Received', tone: 'warning' },
  completed: { label: 'Completed', tone: 'info' },
  rejected: { label: 'Rejected', tone: 'error' },
  cancelled: { label: 'Cancelled', tone: 'info' },
};

export const RETURN_REASON_NAMES: Record<ReturnReason, string> = {
  wrong_size: 'Wrong size',
  changed_mind: 'Changed their mind',
  damaged: 'Arrived damaged',
  wrong_item: 'Wrong item',
};

export const REFUND_METHOD_NAMES: Record<RefundMethod, string> = { cash: 'Cash', whish: 'Whish', omt: 'OMT' };
export const PAYMENT_METHOD_CHOICES = Object.entries(REFUND_METHOD_NAMES).map(([id, name]) => ({ id, name }));

export function describeRemedy({ status, refundUsd }: ReturnSummary): string {
  if (status === 'rejected' || status === 'cancelled') {
    return 'No refund';
  }
  return refundUsd === 0 ? 'Exchange' : `Refund of ${formatUsd(refundUsd)}`;
}
