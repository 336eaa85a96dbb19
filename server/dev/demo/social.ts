import { createComment } from '#api/community/comments/comments.service.js';
import { createPost, likePost } from '#api/community/posts/posts.service.js';
import { followShopper } from '#api/community/profiles/profiles.service.js';
import { followStore } from '#api/discovery/store-follows/store-follows.service.js';
import { createCollection, saveWishlistItem } from '#api/discovery/wishlist/wishlist.service.js';
import { markAllNotificationsRead } from '#api/platform/notifications/notifications.repository.js';
import { getTimestamp } from '#clock.js';
import { type DemoContext, getDemoProduct } from './context.js';
import type { ShopperPhotoName } from './shopper-photos.js';
import { getShopperId, type ShopperKey } from './shoppers.js';
import type { TimelineTime } from './timeline.js';

interface DemoPost {
  author: ShopperKey;
  productHandle: string;
  time: TimelineTime;
  caption: string;
  photoName?: ShopperPhotoName;
  likers: ShopperKey[];
  comments: [author: ShopperKey, text: string][];
}

// Oldest first.
const POSTS: DemoPost[] = [
  {
    author: 'film',
    productHandle: 'instant-camera',
    time: [-12, 20],
    caption: 'Took it to a wedding in Zahle and ran out of film before the cake.',
    likers: ['closet', 'home'],
    comments: [],
  },
  {
    author: 'balcony',
    productHandle: 'pink-orchid',
    time: [-8, 18],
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
    time: [-5, 19],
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
    time: [-3, 21],
    caption: 'علّقناها فوق طاولة السفرة وتغيّر جو البيت كلّه.',
    likers: ['balcony', 'closet'],
    comments: [],
  },
  {
    author: 'film',
    productHandle: '35-mm-slr-camera',
    time: [-2, 17],
    caption: 'First roll is back from the lab. Gemmayze has never looked better.',
    likers: ['closet', 'runner', 'balcony'],
    comments: [['closet', 'Saving this one for my birthday.']],
  },
  {
    author: 'balcony',
    productHandle: 'succulent-set',
    time: [-1, 16],
    caption: 'وصلوا موضّبين منيح، ولا ورقة مكسورة. أحلى زيادة عالبلكون!',
    photoName: 'succulents',
    likers: ['home', 'film'],
    comments: [['film', 'Ktir 7elwin!']],
  },
  {
    author: 'home',
    productHandle: 'blue-fabric-armchair',
    time: [0, 8],
    caption: 'زاوية القهوة صارت جاهزة. اللون متل الصورة بالضبط.',
    likers: ['balcony', 'closet', 'film'],
    comments: [['balcony', 'مبروكة! ناقصها زريعة حدّها.']],
  },
  {
    author: 'runner',
    productHandle: 'knit-running-shoes',
    time: [0, 11],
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
function publishPost(
  context: DemoContext,
  { author, productHandle, caption, photoName, likers, comments, time }: DemoPost,
): void {
  const product = getDemoProduct(context, productHandle);
  const photoUrl = photoName && context.photoUrlsByName.get(photoName);
  const input = { productId: product.id, caption, photoUrl: photoUrl ?? null };
  const post = createPost(context, getShopperId(context, author), input);
  const [day, hour] = time;
  context.clock.scheduleAction([day, hour + 1], () => {
    for (const likerId of likers.map((liker) => getShopperId(context, liker))) {
      likePost(context, likerId, post.id);
      followShopper(context, likerId, post.authorId);
      followStore(context.database, likerId, product.storeId);
    }
    for (const [commenter, text] of comments) {
      createComment(context, getShopperId(context, commenter), post.id, text);
    }
  });
}

export function schedulePosts(context: DemoContext): void {
  for (const post of POSTS) {
    context.clock.scheduleAction(post.time, () => publishPost(context, post));
  }
}

/** The test shopper follows stores, saves products, and has read all but the last two days' notifications. */
export function createTestShopperInterests(context: DemoContext): void {
  const { database } = context;
  const testShopperId = getShopperId(context, 'test');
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
  context.clock.scheduleAction([-2, 21], () =>
    markAllNotificationsRead(database, testShopperId, getTimestamp(context.clock)),
  );
}
