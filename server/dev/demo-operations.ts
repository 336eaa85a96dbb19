import { randomUUID } from 'node:crypto';
import { getUser } from '#api/accounts/users/users.repository.js';
import { createTicket } from '#api/community/tickets/tickets.service.js';
import { createAddress } from '#api/sales/addresses/addresses.service.js';
import { addCartLine, getCart } from '#api/sales/cart/cart.service.js';
import { placeOrder } from '#api/sales/checkout/checkout.service.js';
import { getDeliveryRate } from '#api/sales/delivery/delivery.repository.js';
import type { Governorate } from '#api/sales/delivery/delivery.schema.js';
import { recordDeliveryAttempt } from '#api/sales/order-changes/delivery-attempts.service.js';
import { cancelOrderLines } from '#api/sales/order-changes/line-cancellations.service.js';
import { changeOrderStatus } from '#api/sales/order-status/order-status.service.js';
import { listNextStatuses } from '#api/sales/orders/order-actions.js';
import type { Order } from '#api/sales/orders/order.js';
import type { OrderStatus } from '#api/sales/orders/orders.schema.js';
import { editLinePurchase } from '#api/sales/purchasing/purchasing.service.js';
import { calculateDeliveryCents } from '#api/sales/totals/order-totals.js';
import { submitApplication } from '#api/sellers/applications/applications.service.js';
import { requireFound } from '#http/api-error.js';
import { convertCentsToUsd } from '#money.js';
import { requestDemoReturn, settleDemoOrder } from './demo-returns.js';
import { type DemoContext, type DemoShopperKey, getDemoProduct, createPastContext } from './demo-shoppers.js';

// From placed to delivered.
const MAX_STATUS_COUNT = 7;
const COST_RATIO = 0.6;

interface DemoOrder {
  shopper: DemoShopperKey;
  productHandles: string[];
  status: OrderStatus;
  ageHours: number;
  /** The time that all its statuses take. Defaults to ageHours. */
  durationHours?: number;
  /** Runs once the order has reached status. */
  runFollowUp?: (context: DemoContext, order: Order) => void;
  ticketMessage?: string;
}

const LOCATIONS: Record<
  DemoShopperKey,
  { governorate: Governorate; city: string; street: string; building: string }
> = {
  closet: { governorate: 'mount_lebanon', city: 'Jbeil', street: 'Old Souk Road', building: 'Block B' },
  balcony: { governorate: 'north', city: 'طرابلس', street: 'شارع الميناء', building: 'بناية الياسمين' },
  runner: { governorate: 'beirut', city: 'Ain El Mreisseh', street: 'Paris Avenue', building: 'Block A' },
  film: { governorate: 'beirut', city: 'Gemmayze', street: 'Gouraud Street', building: 'Yellow house' },
  home: { governorate: 'south', city: 'صيدا', street: 'الكورنيش البحري', building: 'بناية الليمون' },
};

function cancelLastLine(context: DemoContext, { id, lines }: Order): void {
  const lastLines = lines.slice(-1).map((line) => ({ lineId: line.id, quantity: line.quantity }));
  cancelOrderLines(context, id, { lines: lastLines, reason: 'supplier_unavailable' });
}

function recordAbsence(context: DemoContext, { id }: Order): void {
  recordDeliveryAttempt(context, id, { outcome: 'absent' });
}

function recordRefusal(context: DemoContext, { id, status }: Order): void {
  const update = { expectedStatus: status, status: 'delivery_failed', reason: 'refused_at_door' } as const;
  changeOrderStatus(context, 'operator', id, update);
}

// Oldest first.
const ORDERS: DemoOrder[] = [
  {
    shopper: 'home',
    productHandles: ['flared-summer-dress', 'linen-shirt'],
    status: 'delivered',
    ageHours: 700,
    durationHours: 70,
  },
  {
    shopper: 'runner',
    productHandles: ['knit-running-shoes', 'linen-shirt'],
    status: 'delivered',
    ageHours: 620,
    runFollowUp: settleDemoOrder,
  },
  {
    shopper: 'closet',
    productHandles: ['canvas-high-tops'],
    status: 'delivered',
    ageHours: 560,
    runFollowUp: requestDemoReturn,
  },
  {
    shopper: 'runner',
    productHandles: ['hiking-boots'],
    status: 'out_for_delivery',
    ageHours: 400,
    runFollowUp: recordRefusal,
  },
  { shopper: 'closet', productHandles: ['wool-blend-coat'], status: 'in_transit', ageHours: 380 },
  {
    shopper: 'balcony',
    productHandles: ['night-cream'],
    status: 'out_for_delivery',
    ageHours: 260,
    runFollowUp: recordAbsence,
  },
  {
    shopper: 'film',
    productHandles: ['instant-camera'],
    status: 'in_transit',
    ageHours: 150,
    ticketMessage: "I'm at work until 5 pm on weekdays. Can the courier come after that?",
  },
  {
    shopper: 'film',
    productHandles: ['flared-summer-dress', 'linen-shirt'],
    status: 'delivered',
    ageHours: 120,
    durationHours: 70,
  },
  { shopper: 'home', productHandles: ['moulded-armchair'], status: 'out_for_delivery', ageHours: 70 },
  {
    shopper: 'closet',
    productHandles: ['v-neck-blouse', 'rose-soap-bar', 'draped-evening-dress'],
    status: 'confirmed',
    ageHours: 40,
    runFollowUp: cancelLastLine,
  },
  { shopper: 'balcony', productHandles: ['cactus-in-a-clay-pot'], status: 'confirmed', ageHours: 30 },
  {
    shopper: 'home',
    productHandles: ['flared-summer-dress', 'linen-shirt'],
    status: 'confirmed',
    ageHours: 9,
  },
  { shopper: 'runner', productHandles: ['colour-block-sneakers'], status: 'placed', ageHours: 3 },
];

function placeDemoOrder(context: DemoContext, { shopper, productHandles }: DemoOrder): Order {
  const { database } = context;
  const userId = context.shopperIds[shopper];
  const { displayName, phone } = getUser(database, userId);
  const address = createAddress(database, userId, {
    ...LOCATIONS[shopper],
    recipientName: displayName,
    floor: '2',
    landmark: '',
    phone: phone ?? '',
    isDefault: true,
  });
  for (const handle of productHandles) {
    const { variants } = getDemoProduct(context, handle);
    const variant = requireFound(
      variants.find(({ stock }) => stock > 0),
      `stock of ${handle}`,
    );
    addCartLine(context, userId, { variantId: variant.id, quantity: 1 });
  }
  const cart = getCart(context, userId);
  const deliveryCents = calculateDeliveryCents(cart.lines, getDeliveryRate(database, address.governorate));
  return placeOrder(context, {
    userId,
    addressId: address.id,
    expectedTotalCents: cart.subtotalCents + deliveryCents,
    idempotencyKey: randomUUID(),
  });
}

/** Spreads the status changes evenly over the order's duration. The first of the next statuses leads toward delivered. */
function advanceDemoOrder(context: DemoContext, placedOrder: Order, demoOrder: DemoOrder): Order {
  const { ageHours, durationHours = ageHours } = demoOrder;
  let order = placedOrder;
  while (order.status !== demoOrder.status) {
    const status = requireFound(listNextStatuses(order, 'operator')[0], `a status after ${order.status}`);
    const elapsedHours = (durationHours * order.events.length) / MAX_STATUS_COUNT;
    order = changeOrderStatus(createPastContext(context, ageHours - elapsedHours), 'operator', order.id, {
      status,
      expectedStatus: order.status,
      courierId: context.courierId,
    });
  }
  return order;
}

function enterDemoCosts({ database }: DemoContext, order: Order): void {
  for (const { id, unitPriceCents } of order.lines.filter(({ purchase }) => purchase !== null)) {
    editLinePurchase(database, id, {
      unitCostUsd: convertCentsToUsd(Math.round(COST_RATIO * unitPriceCents)),
    });
  }
}

/** Fills the operator's queues: orders, a support ticket and a seller application. */
export function createDemoOperations(context: DemoContext): void {
  for (const demoOrder of ORDERS) {
    const order = placeDemoOrder(createPastContext(context, demoOrder.ageHours), demoOrder);
    const advancedOrder = advanceDemoOrder(context, order, demoOrder);
    enterDemoCosts(context, advancedOrder);
    demoOrder.runFollowUp?.(createPastContext(context, 2), advancedOrder);
    if (demoOrder.ticketMessage !== undefined) {
      const ticket = { orderId: order.id, productId: null, message: demoOrder.ticketMessage, photos: [] };
      createTicket(createPastContext(context, 5), context.shopperIds[demoOrder.shopper], ticket);
    }
  }
  submitApplication(createPastContext(context, 26), context.shopperIds.balcony, {
    businessName: 'مشتل البلكونة',
    category: 'home',
    governorate: 'north',
    phone: '+9613000002',
    socialLink: null,
    description: 'شتول حبق وزعتر وغاردينيا بأحواض فخار، نزرعها في طرابلس.',
    logoUrl: null,
  });
}
