import { defineRoute } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import { calculateCashAmount } from '#money.js';
import { REASON_CODES, REASON_TEXTS } from '../orders/order-reasons.js';
import type { Order } from '../orders/order.js';
import { getOrderForAction } from '../orders/orders.service.js';
import { REJECTION_REASON_CODES, RETURN_STEP_REASON_TEXTS } from '../returns/return-terms.js';
import type { OrderTotals } from '../totals/order-totals.js';
import { mapTotals } from '../totals/totals.mapper.js';
import { planLineCancellation } from './line-cancellations.service.js';
import {
  cancellationPreviewSchema,
  cancelledUnitsSchema,
  movedLinesSchema,
  type OrderAmounts,
  type OrderReasons,
  orderReasonsSchema,
  splitPreviewSchema,
} from './order-changes.schema.js';
import { planOrderSplit } from './order-splits.service.js';

const CODES_BY_KIND = { ...REASON_CODES, returnRejection: REJECTION_REASON_CODES };
const TEXTS_BY_CODE = { ...REASON_TEXTS, ...RETURN_STEP_REASON_TEXTS };

const ORDER_REASONS = Object.fromEntries(
  Object.entries(CODES_BY_KIND).map(([kind, codes]) => [
    kind,
    codes.map((code) => ({ code, text: TEXTS_BY_CODE[code] })),
  ]),
) as OrderReasons;

function mapAmounts({ lbpPerUsd }: Order, totals: OrderTotals): OrderAmounts {
  return { ...mapTotals(totals), cashDue: calculateCashAmount(totals.totalCents, lbpPerUsd) };
}

export const changePreviewRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/order-reasons',
    operationId: 'getOrderReasons',
    summary: 'List the reasons that a shopper can be given for each kind of change',
    access: 'operator',
    response: orderReasonsSchema,
    handler: () => ORDER_REASONS,
  }),
  defineRoute({
    method: 'post',
    path: '/operator/orders/:id/line-cancellations/preview',
    operationId: 'previewLineCancellation',
    summary: "Calculate an order's amounts without some of its units",
    access: 'operator',
    isReadOnly: true,
    params: idParamsSchema,
    body: cancelledUnitsSchema,
    response: cancellationPreviewSchema,
    handler: ({ context, params, body }) => {
      const order = getOrderForAction(context.database, params.id, 'cancel_lines');
      const { totals, cancelsOrder, earlierWindow } = planLineCancellation(context, order, body.lines);
      return { amounts: mapAmounts(order, totals), cancelsOrder, earlierWindow };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/operator/orders/:id/split/preview',
    operationId: 'previewOrderSplit',
    summary: 'Calculate the amounts of the two orders of a split',
    access: 'operator',
    isReadOnly: true,
    params: idParamsSchema,
    body: movedLinesSchema,
    response: splitPreviewSchema,
    handler: ({ context, params, body }) => {
      const order = getOrderForAction(context.database, params.id, 'split');
      const { totals, movedTotals, earlierWindow } = planOrderSplit(context, order, body.lineIds);
      return { kept: mapAmounts(order, totals), moved: mapAmounts(order, movedTotals), earlierWindow };
    },
  }),
];
