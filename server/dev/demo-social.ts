import { createComment } from '#api/community/comments/comments.service.js';
import { reportContent } from '#api/community/moderation/reports.service.js';
import { createPost, likePost } from '#api/community/posts/posts.service.js';
import { followShopper } from '#api/community/profiles/profiles.service.js';
import { followStore } from '#api/discovery/store-follows/store-follows.service.js';
import { createCollection, saveWishlistItem } from '#api/discovery/wishlist/wishlist.service.js';
import { type DemoContext, type DemoShopperKey, getDemoProduct, createPastContext } from './demo-shoppers.js';

interface DemoPost {
  author: DemoShopperKey;
  productHandle: string;
  ageHours: number;
  caption: string;
  likers: DemoShopperKey[];
  comments: [author: DemoShopperKey, text: string][];
}

// Oldest first.
const POSTS: DemoPost[] = [
  {
    author: 'film',
    productHandle: 'instant-camera',
    ageHours: 140,
    caption: 'Took it to a wedding in Zahle and ran out of film before the cake.',
    likers: ['closet', 'home'],
    comments: [],
  },
  {
    author: 'balcony',
    productHandle: 'pink-orchid',
    ageHours: 110,
    caption: 'صار لها شهر مزهّرة، وما بتطلب غير شوية مي بالأسبوع.',
    likers: ['home'],
    comments: [
      ['home', 'بتتحمّل الشمس؟'],
      ['balcony', 'بدها ضو، بس مش شمس مباشرة.'],
    ],
  },
  {
    author: 'closet',
    productHandle: 'linen-shirt',
    ageHours: 76,
    caption: 'Find my size said M, and M it is. Softer after every wash.',
    likers: ['runner', 'film', 'home'],
    comments: [
      ['runner', 'Did it shrink at all?'],
      ['closet', 'Not on a cold wash.'],
    ],
  },
  {
    author: 'home',
    productHandle: 'white-pendant-lamp',
    ageHours: 50,
    caption: 'علّقناها فوق طاولة السفرة وتغيّر جو البيت كلّه.',
    likers: ['balcony', 'closet'],
    comments: [],
  },
  {
    author: 'film',
    productHandle: '35-mm-slr-camera',
    ageHours: 28,
    caption: 'First roll is back from the lab. Gemmayze has never looked better.',
    likers: ['closet', 'runner', 'balcony'],
    comments: [['closet', 'Saving this one for my birthday.']],
  },
  {
    author: 'balcony',
    productHandle: 'succulent-set',
    ageHours: 20,
    caption: 'وصلوا موضّبين منيح، ولا ورقة مكسورة. أحلى زيادة عالبلكون!',
    likers: ['home', 'film'],
    comments: [['film', 'Ktir 7elwin!']],
  },
  {
    author: 'home',
    productHandle: 'blue-fabric-armchair',
    ageHours: 7,
    caption: 'زاوية القهوة صارت جاهزة. اللون متل الصورة بالضبط.',
    likers: ['balcony', 'closet', 'film'],
    comments: [['balcony', 'مبروكة! ناقصها زريعة حدّها.']],
  },
  {
    author: 'runner',
    productHandle: 'knit-running-shoes',
    ageHours: 2,
    caption: '40 km on the Corniche so far and not one blister. True to size.',
    likers: ['closet', 'film', 'home', 'balcony'],
    comments: [
      ['home', 'قدّيش أخدوا وقت ليوصلوا؟'],
      ['runner', 'Under two weeks, and I paid at the door.'],
    ],
  },
];

const FOLLOWED_STORE_PRODUCT_HANDLES = [
  'linen-shirt',
  'knit-running-shoes',
  'moulded-armchair',
  'succulent-set',
];
const SAVED_HANDLES = ['moulded-armchair', '35-mm-slr-camera', 'cactus-in-a-clay-pot', 'canvas-high-tops'];
const WEEKEND_HANDLES = ['mesh-walking-shoes', 'three-person-tent', 'road-bike'];

/** Those who like a post also follow its author and its product's store. */
export function createDemoPosts(context: DemoContext): void {
  const { database, shopperIds } = context;
  for (const { author, productHandle, ageHours, caption, likers, comments } of POSTS) {
    const product = getDemoProduct(context, productHandle);
    const post = createPost(createPastContext(context, ageHours), shopperIds[author], {
      productId: product.id,
      caption,
      photoUrl: null,
    });
    const reactionContext = createPastContext(context, ageHours - 1);
    for (const liker of likers) {
      likePost(reactionContext, shopperIds[liker], post.id);
      followShopper(reactionContext, shopperIds[liker], post.authorId);
      followStore(database, shopperIds[liker], product.storeId);
    }
    for (const [commenter, text] of comments) {
      createComment(reactionContext, shopperIds[commenter], post.id, text);
    }
  }
}

/** Puts a held comment and a reported one in the moderation queue. */
export function createDemoModerationCases(context: DemoContext): void {
  const { home, runner, closet } = context.shopperIds;
  createComment(createPastContext(context, 5), home, '1', 'Selling mine, worn twice. WhatsApp 03 000 005');
  const { id } = createComment(
    createPastContext(context, 3),
    runner,
    '1',
    'Overpriced. Follow me for better finds.',
  );
  reportContent(
    createPastContext(context, 2),
    closet,
    { kind: 'comment', contentId: id },
    'Spam or advertising',
  );
}

export function createTestShopperInterests(context: DemoContext): void {
  const { database, testShopperId } = context;
  for (const handle of FOLLOWED_STORE_PRODUCT_HANDLES) {
    followStore(database, testShopperId, getDemoProduct(context, handle).storeId);
  }
  for (const handle of SAVED_HANDLES) {
    saveWishlistItem(context, testShopperId, getDemoProduct(context, handle).id, {});
  }
  const collectionId = createCollection(database, testShopperId, 'Weekend trips').id;
  for (const handle of WEEKEND_HANDLES) {
    saveWishlistItem(context, testShopperId, getDemoProduct(context, handle).id, { collectionId });
  }
}
