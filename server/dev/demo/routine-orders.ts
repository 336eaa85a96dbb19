// The orders to which nothing unusual happens. Their daily number grows.
import type { Order } from '#api/sales/orders/order.js';
import { requireFound } from '#http/api-error.js';
import { placeDemoOrder } from './checkout.js';
import { type DemoContext, getDemoProduct } from './context.js';
import { scheduleFulfilment } from './fulfilment.js';
import { scheduleReview } from './reviews.js';
import { REGULAR_SHOPPER_KEYS } from './shoppers.js';
import { FIRST_DAY } from './timeline.js';

const FIRST_DAY_ORDER_COUNT = 1.4;
const LAST_DAY_ORDER_COUNT = 4.6;
const MAX_PRICE_USD = 90;
const MIN_STOCK = 8;
const RATINGS = [5, 5, 5, 4, 4, 5, 3, 4];
const COUPON_CODES = ['AHLA10', 'TAWSIL'];

/** Returns numbers from 0 up to 1, the same on every load (the Park-Miller generator). */
function createRandomGenerator(): () => number {
  const modulus = 2 ** 31 - 1;
  let state = 961;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

export function scheduleRoutineOrders(context: DemoContext): void {
  const getRandom = createRandomGenerator();
  const handles = [...context.productIdsByHandle.keys()].filter((handle) => {
    const { priceUsd, variants } = getDemoProduct(context, handle);
    return priceUsd <= MAX_PRICE_USD && variants.some(({ stock }) => stock >= MIN_STOCK);
  });

  function pickItem<Item>(items: Item[]): Item {
    return requireFound(items[Math.floor(getRandom() * items.length)], 'a random item');
  }

  function rateSomeLines(_context: DemoContext, order: Order): void {
    for (const line of order.lines.filter(() => getRandom() < 0.4)) {
      scheduleReview(context, order, line, { rating: pickItem(RATINGS) });
    }
  }

  function placeRoutineOrder(): void {
    const lineCount = pickItem([1, 1, 1, 2, 2, 3]);
    const order = placeDemoOrder(context, {
      shopper: pickItem(REGULAR_SHOPPER_KEYS),
      productHandles: Array.from({ length: lineCount }, () => pickItem(handles)),
      couponCode: getRandom() < 0.4 ? pickItem(COUPON_CODES) : undefined,
    });
    scheduleFulfilment(context, order.id, { onDelivered: rateSomeLines });
  }

  for (let day = FIRST_DAY; day <= 0; day++) {
    const trend = LAST_DAY_ORDER_COUNT - ((LAST_DAY_ORDER_COUNT - FIRST_DAY_ORDER_COUNT) * day) / FIRST_DAY;
    const orderCount = Math.round(trend * (0.6 + 0.8 * getRandom()));
    for (let index = 0; index < orderCount; index++) {
      context.clock.scheduleAction([day, 9 + 13 * getRandom()], placeRoutineOrder);
    }
  }
}
