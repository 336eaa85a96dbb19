import type { InterestSignal } from './interests.repository.js';

/** The weight of a signal in a shopper's affinities and in a product's popularity. */
export const WEIGHT_BY_SIGNAL_KIND: Record<InterestSignal['kind'], number> = {
  view: 1,
  save: 3,
  order: 5,
  follow: 5,
};
