import type {
  ExchangeOptions,
  OrderLine,
  ReturnReason,
  ReturnRequest,
  ReturnStatus,
} from 'wislet-client/types';

const OPEN_STATUSES: ReturnStatus[] = ['requested', 'approved', 'received'];

/** What the shopper chose for one order line. */
export interface LineChoice {
  quantity: number;
  exchangeVariantId?: string;
}

function isFaultReason(reason: ReturnReason | null): boolean {
  return reason === 'damaged' || reason === 'wrong_item';
}

export function listUpcomingReturnStatuses(status: ReturnStatus): ReturnStatus[] {
  return OPEN_STATUSES.includes(status)
    ? [...OPEN_STATUSES.slice(OPEN_STATUSES.indexOf(status) + 1), 'completed']
    : [];
}

/** The line's own variant replaces only a damaged or wrong item. A chosen variant stays listed, so it can be unchosen. */
export function listOfferedVariants(
  line: OrderLine,
  variants: ExchangeOptions['variants'],
  choice: LineChoice,
  reason: ReturnReason | null,
): ExchangeOptions['variants'] {
  return variants.filter(
    ({ variantId, stock }) =>
      variantId === choice.exchangeVariantId ||
      (stock >= choice.quantity && (variantId !== line.variantId || isFaultReason(reason))),
  );
}

/** choices is keyed by line id. */
export function listChosenUnits(choices: Partial<Record<string, LineChoice>>): ReturnRequest['lines'] {
  return Object.entries(choices).flatMap(([lineId, choice]) =>
    choice?.quantity ? { lineId, ...choice } : [],
  );
}

/** The return ended with no refund and no exchange. */
export function isReturnDropped(status: ReturnStatus): status is 'rejected' | 'cancelled' {
  return status === 'rejected' || status === 'cancelled';
}
