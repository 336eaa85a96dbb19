import type { ReviewInput } from '#api/community/reviews/reviews.schema.js';
import { saveReview } from '#api/community/reviews/reviews.service.js';
import { createPastContext, type DemoContext, type DemoShopperKey, getDemoProduct } from './demo-shoppers.js';

interface DemoReview extends Omit<ReviewInput, 'photos'> {
  shopper: DemoShopperKey;
  productHandle: string;
  ageHours: number;
}

// Each shopper has a delivered demo order of the product.
const REVIEWS: DemoReview[] = [
  {
    shopper: 'home',
    productHandle: 'linen-shirt',
    rating: 5,
    fit: 'true_to_size',
    text: 'القماش خفيف والخياطة مرتّبة. غسلته مرتين وما تغيّر.',
    ageHours: 500,
  },
  {
    shopper: 'home',
    productHandle: 'flared-summer-dress',
    rating: 4,
    fit: 'runs_large',
    text: '',
    ageHours: 500,
  },
  {
    shopper: 'runner',
    productHandle: 'knit-running-shoes',
    rating: 5,
    fit: 'runs_small',
    text: 'Light, and no blisters after 10 km. Take half a size up.',
    ageHours: 60,
  },
  {
    shopper: 'runner',
    productHandle: 'linen-shirt',
    rating: 4,
    fit: 'runs_small',
    text: 'Cool in the heat. A little tight across the shoulders.',
    ageHours: 60,
  },
  {
    shopper: 'film',
    productHandle: 'linen-shirt',
    rating: 5,
    fit: 'true_to_size',
    text: 'The blue is just like the photo, and it came in three days.',
    ageHours: 20,
  },
];

export function createDemoReviews(context: DemoContext): void {
  for (const { shopper, productHandle, ageHours, ...review } of REVIEWS) {
    const productId = getDemoProduct(context, productHandle).id;
    saveReview(createPastContext(context, ageHours), context.shopperIds[shopper], productId, {
      ...review,
      photos: [],
    });
  }
}
