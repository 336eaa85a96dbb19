import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { CartResponse } from '#api/sales/cart/cart.schema.js';
import { prorateCents } from '#api/sales/totals/prorate.js';
import {
  getDeliveryCents,
  getTotalCents,
  type ModelLine,
  sendTwice,
  type Step,
  sumBy,
} from './shop-model.js';

export async function addToCart({ shopper, variant, amount }: Step) {
  const { status } = await shopper.client
    .post('/cart/lines')
    .send({ variantId: variant.id, quantity: 1 + (amount % 3) });
  expect(status).toBeOneOf([200, 409]);
}

async function resolveCartIssues({ shopper: { client } }: Step) {
  const cart: CartResponse = (await client.get('/cart')).body;
  for (const { id, issue, unitPriceUsd } of cart.lines) {
    if (issue === 'price_changed') {
      await client.patch(`/cart/lines/${id}`).send({ acceptedPriceUsd: unitPriceUsd }).expect(200);
    } else if (issue !== null) {
      await client.delete(`/cart/lines/${id}`).expect(200);
    }
  }
}

async function updateVariant({ operator, variant }: Step, fields: object) {
  await operator
    .patch(`/operator/products/${variant.productId}/variants`)
    .send({ variants: [{ id: variant.id, ...fields }] })
    .expect(200);
}

export async function changePrice(step: Step) {
  await updateVariant(step, { priceUsd: step.amount / 100 });
  step.variant.priceCents = step.amount;
}

export async function changeStock(step: Step) {
  const { variant, amount } = step;
  const stock = amount % 20;
  await updateVariant(step, { stock, expectedStock: variant.stock });
  if (stock !== variant.stock) {
    Object.assign(variant, { stock, supplierStock: undefined });
  }
}

/** Creates a coupon for 17% of lines, and gives each its share. Returns its code. */
async function applyNewCoupon({ operator }: Step, lines: ModelLine[]) {
  const { body: coupon } = await operator
    .post('/operator/coupons')
    .send({ code: randomUUID(), kind: 'percent', value: 17 })
    .expect(200);
  const prices = lines.map((line) => line.quantity * line.priceCents);
  const shares = prorateCents(Math.round((17 * sumBy(prices, Number)) / 100), prices);
  lines.forEach((line, index) => (line.discountCents = shares[index]));
  return coupon.code;
}

export async function checkOut(step: Step) {
  const { shopper, variants, orders, amount } = step;
  const cart: CartResponse = (await shopper.client.get('/cart')).body;
  const lines = cart.lines.map(({ id, variantId, quantity, addedPriceUsd }) => ({
    id,
    variant: variants.find((variant) => variant.id === variantId)!,
    quantity,
    priceCents: Math.round(addedPriceUsd * 100),
    discountCents: 0,
  }));
  const couponCode = lines.length > 0 && amount % 5 < 3 ? await applyNewCoupon(step, lines) : undefined;
  const deliverLocalItemsFirst = amount % 4 === 0;
  const lineGroups = deliverLocalItemsFirst
    ? [true, false].map((isLocal) => lines.filter(({ variant }) => variant.isLocal === isLocal))
    : [lines];
  const shipments = lineGroups
    .filter((group) => group.length > 0)
    .map((group) => ({ lines: group, deliveryCents: getDeliveryCents(group) }));
  const agreement = { totalCents: sumBy(shipments, getTotalCents) };
  const isAllowed =
    lines.length > 0 &&
    lines.every(
      ({ variant, quantity, priceCents }) => quantity <= variant.stock && priceCents === variant.priceCents,
    );

  const request = {
    addressId: shopper.addressId,
    deliverLocalItemsFirst,
    couponCode,
    expectedTotalUsd: agreement.totalCents / 100,
  };
  const firstOrder = await sendTwice(step, shopper.client, '/orders', request, isAllowed);

  const orderIds = isAllowed ? [firstOrder.id, ...firstOrder.linkedOrderIds] : [];
  for (const [index, id] of orderIds.entries()) {
    const { body: order } = await shopper.client.get(`/orders/${id}`);
    for (const [lineIndex, line] of shipments[index].lines.entries()) {
      line.id = order.lines[lineIndex].id;
      line.variant.stock -= line.quantity;
    }
    orders.push({
      ...shipments[index],
      id,
      owner: shopper.client,
      agreement,
      changes: [{ status: 'placed' }],
    });
  }
}

/** Orders two or three variants, so that most sequences have orders to change. */
export async function orderSeveralVariants(step: Step) {
  await resolveCartIssues(step);
  for (const variant of step.variants.filter(
    (variant) => step.amount % 2 === 0 || variant !== step.variant,
  )) {
    await addToCart({ ...step, variant });
  }
  await checkOut(step);
}
