import { formatUsd } from 'wislet-client/money';
import type { Coupon, CouponStatus } from 'wislet-client/types';
import type { StatusAppearance } from '../../domain/statuses';

export const COUPON_STATUSES: Record<CouponStatus, StatusAppearance> = {
  running: { label: 'Running', tone: 'primary' },
  not_started: { label: 'Not started', tone: 'warning' },
  used_up: { label: 'Used up', tone: 'info' },
  ended: { label: 'Ended', tone: 'info' },
};

export function describeBenefit({ kind, value }: Coupon): string {
  return { percent: `${value}% off`, amount: `${formatUsd(value ?? 0)} off`, free_delivery: 'Free delivery' }[
    kind
  ];
}
