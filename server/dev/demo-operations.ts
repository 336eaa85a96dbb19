import { randomUUID } from 'node:crypto';
import { getUser } from '#api/accounts/users/users.repository.js';
import { createTicket } from '#api/community/tickets/tickets.service.js';
import { createAddress } from '#api/sales/addresses/addresses.service.js';
import { addCartLine } from '#api/sales/cart/cart.service.js';
import { placeOrder } from '#api/sales/checkout/checkout.service.js';
import { getDeliveryRate } from '#api/sales/delivery/delivery.repository.js';
import type { Governorate } from '#api/sales/delivery/delivery.schema.js';
import { changeOrderStatus } from '#api/sales/order-status/order-status.service.js';
import type { Order } from '#api/sales/orders/order.js';
import { type OrderStatus, orderStatusSchema } from '#api/sales/orders/orders.schema.js';
import { calculateOrderTotals } from '#api/sales/totals/order-totals.js';
import { submitApplication } from '#api/sellers/applications/applications.service.js';
import { requireFound } from '#http/api-error.js';
import { type DemoContext, type DemoShopperKey, getDemoProduct, createPastContext } from './demo-shoppers.js';

const DEMO_PHONE = '+9613000000';

interface DemoOrder {
  shopper: DemoShopperKey;
  productHandle: string;
  status: OrderStatus;
  ageHours: number;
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

// Oldest first.
const ORDERS: DemoOrder[] = [
  { shopper: 'runner', productHandle: 'knit-running-shoes', status: 'delivered', ageHours: 620 },
  { shopper: 'closet', productHandle: 'canvas-high-tops', status: 'delivered', ageHours: 560 },
  { shopper: 'home', productHandle: 'moulded-armchair', status: 'out_for_delivery', ageHours: 260 },
  {
    shopper: 'film',
    productHandle: 'instant-camera',
    status: 'in_transit',
    ageHours: 150,
    ticketMessage: "I'm at work until 5 pm on weekdays. Can the courier come after that?",
  },
  { shopper: 'balcony', productHandle: 'cactus-in-a-clay-pot', status: 'confirmed', ageHours: 30 },
  { shopper: 'runner', productHandle: 'colour-block-sneakers', status: 'placed', ageHours: 3 },
];

function placeDemoOrder(context: DemoContext, { shopper, productHandle }: DemoOrder): Order {
  const { database } = context;
  const userId = context.shopperIds[shopper];
  const address = createAddress(database, userId, {
    ...LOCATIONS[shopper],
    recipientName: getUser(database, userId).displayName,
    floor: '2',
    landmark: '',
    phone: DEMO_PHONE,
    isDefault: true,
  });
  const { variants } = getDemoProduct(context, productHandle);
  const variant = requireFound(
    variants.find(({ stock }) => stock > 0),
    `stock of ${productHandle}`,
  );
  const cart = addCartLine(context, userId, { variantId: variant.id, quantity: 1 });
  const { totalCents } = calculateOrderTotals(cart.lines, getDeliveryRate(database, address.governorate));
  return placeOrder(context, {
    userId,
    addressId: address.id,
    expectedTotalCents: totalCents,
    idempotencyKey: randomUUID(),
  });
}

/** Spreads the status changes evenly over the order's age. */
function advanceDemoOrder(context: DemoContext, orderId: string, demoOrder: DemoOrder): void {
  const statuses = orderStatusSchema.options.slice(
    1,
    orderStatusSchema.options.indexOf(demoOrder.status) + 1,
  );
  let expectedStatus: OrderStatus = 'placed';
  for (const [index, status] of statuses.entries()) {
    const changeContext = createPastContext(
      context,
      demoOrder.ageHours * (1 - (index + 1) / (statuses.length + 1)),
    );
    changeOrderStatus(changeContext, 'operator', orderId, { status, expectedStatus });
    expectedStatus = status;
  }
}

/** Fills the operator's queues: orders, a support ticket and a seller application. */
export function createDemoOperations(context: DemoContext): void {
  for (const demoOrder of ORDERS) {
    const order = placeDemoOrder(createPastContext(context, demoOrder.ageHours), demoOrder);
    advanceDemoOrder(context, order.id, demoOrder);
    if (demoOrder.ticketMessage !== undefined) {
      const ticket = { orderId: order.id, message: demoOrder.ticketMessage, photos: [] };
      createTicket(createPastContext(context, 5), context.shopperIds[demoOrder.shopper], ticket);
    }
  }
  submitApplication(createPastContext(context, 26), context.shopperIds.balcony, {
    businessName: 'مشتل البلكونة',
    category: 'home',
    governorate: 'north',
    phone: DEMO_PHONE,
    socialLink: null,
    description: 'شتول حبق وزعتر وغاردينيا بأحواض فخار، نزرعها في طرابلس.',
    logoUrl: null,
  });
}
