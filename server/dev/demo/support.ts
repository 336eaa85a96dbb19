// Tickets, product requests and an account deletion.
import { requestAccountDeletion } from '#api/admin/account-deletion/account-deletion.service.js';
import { createProductRequest } from '#api/community/product-requests/product-requests.service.js';
import { createTicket } from '#api/community/tickets/tickets.service.js';
import { listUserOrders } from '#api/sales/orders/orders.repository.js';
import { type DemoContext, getDemoProduct } from './context.js';
import { callAsOperator } from './route-calls.js';
import { getShopperId, type ShopperKey } from './shoppers.js';
import type { TimelineTime } from './timeline.js';

interface DemoTicket {
  time: TimelineTime;
  shopper: ShopperKey;
  message: string;
  /** The ticket names the shopper's newest order of this product. */
  productHandle?: string;
  answer?: string;
  isClosed?: boolean;
}

interface DemoRequest {
  time: TimelineTime;
  shopper: ShopperKey;
  link: string;
  note: string;
  answerHandle?: string;
  declineReason?: string;
}

const TICKETS: DemoTicket[] = [
  {
    time: [-23, 15],
    shopper: 'coffee',
    message: 'فيني إدفع بالليرة؟',
    answer: 'أكيد. المبلغ بالدولار وبالليرة مكتوب بصفحة الطلب.',
    isClosed: true,
  },
  {
    time: [-11, 18],
    shopper: 'desk',
    message: 'Do electronics come with a European plug?',
    answer: 'Yes, unless the product page names another.',
    isClosed: true,
  },
  {
    time: [-3, 17],
    shopper: 'test',
    productHandle: 'polarised-sunglasses',
    message: 'Do the sunglasses come with a case?',
    answer: 'Yes, a soft one. We asked the store.',
  },
  {
    time: [-1, 19],
    shopper: 'film',
    productHandle: 'instant-camera',
    message: "I'm at work until 5 pm on weekdays. Can the courier come after that?",
  },
  {
    time: [0, 12.5],
    shopper: 'balcony',
    productHandle: 'potted-red-tulips',
    message: 'ما كنت بالبيت لما إجا المندوب. فيه يرجع بكرا الصبح؟',
  },
];

const REQUESTS: DemoRequest[] = [
  {
    time: [-15, 20],
    shopper: 'test',
    link: 'https://example.com/cameras/table-tripod',
    note: 'A small one, for a desk.',
    answerHandle: 'tabletop-tripod',
  },
  {
    time: [-10, 21],
    shopper: 'trails',
    link: 'https://example.com/camping/gas-canister',
    note: 'Four of these.',
    declineReason: 'Gas canisters cannot travel by air.',
  },
  {
    time: [-1, 21],
    shopper: 'film',
    link: 'https://example.com/film/colour-400-36',
    note: 'Five rolls, if they are well within their date.',
  },
];

function getOrderId(context: DemoContext, userId: string, productHandle: string): string {
  const productId = getDemoProduct(context, productHandle).id;
  const order = listUserOrders(context.database, userId, { limit: 50 }).items.find(({ lines }) =>
    lines.some((line) => line.productId === productId),
  );
  if (order === undefined) {
    throw new Error(`User ${userId} has no order of product ${productHandle}`);
  }
  return order.id;
}

function openTicket(
  context: DemoContext,
  { shopper, message, productHandle, answer, isClosed }: DemoTicket,
): void {
  const userId = getShopperId(context, shopper);
  const { id } = createTicket(context, userId, {
    orderId: productHandle === undefined ? null : getOrderId(context, userId, productHandle),
    productId: null,
    message,
    photos: [],
  });
  if (answer !== undefined) {
    context.clock.scheduleAfterDays(1, 9.5, () =>
      callAsOperator(context, 'answerTicket', { id, body: { text: answer } }),
    );
  }
  if (isClosed) {
    context.clock.scheduleAfterDays(3, 9.5, () => callAsOperator(context, 'closeTicket', { id }));
  }
}

function openRequest(
  context: DemoContext,
  { shopper, link, note, answerHandle, declineReason }: DemoRequest,
): void {
  const { id } = createProductRequest(context, getShopperId(context, shopper), {
    link,
    note,
    photoUrl: null,
  });
  context.clock.scheduleAfterDays(1, 11, () => {
    if (answerHandle !== undefined) {
      const body = { productId: getDemoProduct(context, answerHandle).id };
      callAsOperator(context, 'answerProductRequest', { id, body });
    } else if (declineReason !== undefined) {
      callAsOperator(context, 'declineProductRequest', { id, body: { reason: declineReason } });
    }
  });
}

export function scheduleSupport(context: DemoContext): void {
  const { clock } = context;
  for (const ticket of TICKETS) {
    clock.scheduleAction(ticket.time, () => openTicket(context, ticket));
  }
  for (const request of REQUESTS) {
    clock.scheduleAction(request.time, () => openRequest(context, request));
  }
  clock.scheduleAction([-2, 20], () => requestAccountDeletion(context, getShopperId(context, 'leaver')));
}
