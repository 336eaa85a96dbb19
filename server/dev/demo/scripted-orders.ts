// One order for each thing that can happen to an order.
import { type DemoCart, placeDemoOrder } from './checkout.js';
import type { DemoContext } from './context.js';
import { type OrderPlan, scheduleFulfilment } from './fulfilment.js';
import * as incidents from './incidents.js';
import { createReturnStep } from './returns.js';
import { createReviewStep } from './reviews.js';
import type { TimelineTime } from './timeline.js';

interface ScriptedOrder extends DemoCart, OrderPlan {
  time: TimelineTime;
}

const CHANGED_ORDERS: ScriptedOrder[] = [
  {
    time: [-27, 11],
    shopper: 'prank',
    productHandles: ['moulded-armchair'],
    incidents: { out_for_delivery: incidents.recordPrank },
  },
  {
    time: [-24, 14],
    shopper: 'desk',
    productHandles: ['mechanical-keyboard', 'tabletop-tripod'],
    incidents: { in_transit: incidents.delayAtCustoms },
  },
  {
    time: [-21, 10],
    shopper: 'trails',
    productHandles: ['drawstring-shorts', 'three-person-tent'],
    incidents: { confirmed: incidents.splitLastLine },
  },
  {
    time: [-19, 12],
    shopper: 'student',
    productHandles: ['satin-lipstick'],
    incidents: { placed: incidents.cancelAsShopper },
  },
  { time: [-16, 13], shopper: 'closet', productHandles: ['wool-blend-coat'], lastStatus: 'in_transit' },
  {
    time: [-13, 10],
    shopper: 'thyme',
    productHandles: ['white-pendant-lamp'],
    incidents: { out_for_delivery: incidents.recordPostponement },
  },
  {
    time: [-9, 11],
    shopper: 'runner',
    productHandles: ['hiking-boots'],
    incidents: { out_for_delivery: incidents.recordRefusal },
  },
  {
    time: [-8, 19],
    shopper: 'vines',
    productHandles: ['boxing-gloves'],
    incidents: { placed: incidents.cancelAsUnreachable },
  },
  {
    time: [-5, 12],
    shopper: 'coffee',
    productHandles: ['damask-rose-perfume', 'night-cream'],
    deliverLocalItemsFirst: true,
  },
  {
    time: [-3, 10],
    shopper: 'closet',
    productHandles: ['v-neck-blouse', 'straw-sun-hat', 'vintage-pocket-camera'],
    incidents: { confirmed: incidents.cancelLastLine },
  },
  {
    time: [-3, 11],
    shopper: 'balcony',
    productHandles: ['potted-red-tulips'],
    incidents: { out_for_delivery: incidents.recordAbsence },
    lastStatus: 'purchased_from_supplier',
  },
  { time: [-2, 12], shopper: 'home', productHandles: ['moulded-armchair'], lastStatus: 'out_for_delivery' },
  {
    time: [-1, 11],
    shopper: 'home',
    productHandles: ['flared-summer-dress', 'cotton-t-shirt', 'basketball'],
  },
  { time: [0, 8], shopper: 'jasmine', productHandles: ['linen-shirt', 'satin-bow-hair-clip'] },
  { time: [0, 11], shopper: 'books', productHandles: ['blue-light-glasses'] },
  { time: [0, 12], shopper: 'runner', productHandles: ['colour-block-sneakers'] },
];

const RETURNED_ORDERS: ScriptedOrder[] = [
  {
    time: [-28, 12],
    shopper: 'test',
    productHandles: ['white-pendant-lamp', 'rose-soap-bar'],
    onDelivered: createReturnStep({
      reason: 'damaged',
      note: 'The shade arrived with a crack.',
      steps: [
        { status: 'approved' },
        { status: 'received', restock: false },
        { status: 'completed', refundMethod: 'whish', reference: '480177' },
      ],
    }),
  },
  {
    time: [-20, 11],
    shopper: 'thrift',
    productHandles: ['flared-summer-dress'],
    onDelivered: createReturnStep({
      reason: 'wrong_size',
      note: 'Lovely, but too tight at the waist.',
      isExchange: true,
      steps: [{ status: 'approved' }, { status: 'received', restock: true }, { status: 'completed' }],
    }),
  },
  {
    time: [-22, 13],
    shopper: 'hoops',
    productHandles: ['cushioned-trainers'],
    onDelivered: createReturnStep({
      reason: 'changed_mind',
      note: 'I played one match in them.',
      steps: [{ status: 'rejected', reason: 'item_used' }],
    }),
  },
  {
    time: [-14, 10],
    shopper: 'sea',
    productHandles: ['printed-kimono-dress'],
    onDelivered: createReturnStep({
      reason: 'wrong_item',
      note: 'وصلني غير اللون اللي طلبته.',
      steps: [{ status: 'approved' }, { status: 'received', restock: true }],
    }),
  },
  {
    time: [-9, 13],
    shopper: 'closet',
    productHandles: ['canvas-high-tops'],
    onDelivered: createReturnStep({
      reason: 'wrong_size',
      note: 'They pinch at the toes. I only tried them on indoors.',
      steps: [],
    }),
  },
];

const REVIEWED_ORDERS: ScriptedOrder[] = [
  {
    time: [-38, 12],
    shopper: 'home',
    productHandles: ['linen-shirt', 'flared-summer-dress'],
    onDelivered: createReviewStep(
      { rating: 5, fit: 'true_to_size', text: 'القماش خفيف والخياطة مرتّبة. غسلته وما تغيّر.' },
      { rating: 4, fit: 'runs_large' },
    ),
  },
  {
    time: [-30, 9],
    shopper: 'runner',
    productHandles: ['knit-running-shoes', 'linen-shirt'],
    onDelivered: createReviewStep(
      { rating: 5, fit: 'runs_small', text: 'Light, and no blisters after 10 km. Take half a size up.' },
      { rating: 4, fit: 'runs_small', text: 'Cool in the heat. A little tight across the shoulders.' },
    ),
  },
  {
    time: [-25, 14],
    shopper: 'balcony',
    productHandles: ['pink-orchid', 'succulent-set'],
    onDelivered: createReviewStep(
      { rating: 5, text: 'وصلت مزهّرة ومتل الصورة.', photoNames: ['orchid'] },
      { rating: 4, text: 'حلوين، بس أصغر شوي مما توقعت.' },
    ),
  },
  {
    time: [-6, 10],
    shopper: 'film',
    productHandles: ['linen-shirt'],
    onDelivered: createReviewStep({
      rating: 5,
      fit: 'true_to_size',
      text: 'The blue is just like the photo, and it came in two days.',
    }),
  },
];

const OTHER_ORDERS: ScriptedOrder[] = [
  { time: [-10, 10], shopper: 'leaver', productHandles: ['cabin-suitcase'] },
  { time: [-7, 11], shopper: 'film', productHandles: ['instant-camera'] },
  { time: [-6, 12], shopper: 'test', productHandles: ['fringed-wool-scarf', 'linen-shirt'] },
  { time: [-4, 14], shopper: 'test', productHandles: ['polarised-sunglasses'] },
];

export function scheduleScriptedOrders(context: DemoContext): void {
  for (const scripted of [...CHANGED_ORDERS, ...RETURNED_ORDERS, ...REVIEWED_ORDERS, ...OTHER_ORDERS]) {
    context.clock.scheduleAction(scripted.time, () => {
      const order = placeDemoOrder(context, scripted);
      scheduleFulfilment(context, order.id, scripted);
      for (const { id } of order.linkedOrders) {
        scheduleFulfilment(context, id);
      }
    });
  }
}
