import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList, ScrollView } from 'react-native';
import { fillFields, pressButtons, submitField } from '../support/actions';
import { createProduct, createUniqueWord, registerShopper } from '../support/api';
import { createCart } from '../support/createCart';
import { resumeApp } from '../support/device';
import { countRequests, setQueryParameters } from '../support/network';
import { createShirt, openProduct } from '../support/products';
import { listRerenders } from '../support/profiler';
import { renderApp, waitForFirstPoll } from '../support/renderApp';

// Every text, icon, image and input of the app is one of these four components.
jest.mock('../../src/components/ui/AppText', () =>
  jest.requireActual('../support/profiler').profileComponent('AppText', ({ children }) => `text ${children}`),
);
jest.mock('../../src/components/ui/Icon', () =>
  jest.requireActual('../support/profiler').profileComponent('Icon', ({ name }) => `icon ${name}`),
);
jest.mock('../../src/components/ui/RemoteImage', () =>
  jest.requireActual('../support/profiler').profileComponent('RemoteImage', () => 'image'),
);
jest.mock('../../src/components/ui/AppTextInput', () =>
  jest.requireActual('../support/profiler').profileComponent('AppTextInput', () => 'input'),
);

const PAGE_SIZE = 4;
const title = createUniqueWord();
const products = [];
let post;

beforeAll(async () => {
  const author = await registerShopper();
  for (let index = 0; index < 2 * PAGE_SIZE + 1; index++) {
    const store = products[0] && { storeId: products[0].storeId };
    products.push(await createProduct({ title: { en: title }, ...store }));
    post = await author.post('/posts', { productId: products[index].id, caption: 'Lovely' });
  }
  await author.post(`/posts/${post.id}/comments`, { text: 'Thank you' });
});

async function openPath(path?: string, shopper?) {
  setQueryParameters('GET /feed', { limit: PAGE_SIZE });
  setQueryParameters('GET /products', { limit: PAGE_SIZE });
  // Another test's post can have a photo, which re-renders once it is measured.
  setQueryParameters('GET /posts', { limit: PAGE_SIZE, authorId: post.authorId });
  await renderApp({ shopper: shopper ?? (await registerShopper()), path });
}

const listOpeners = {
  Home: () => openPath(),
  'search results': async () => {
    await openPath('search');
    await submitField('Search products', title);
  },
  'a store': () => openPath(`stores/${products[0].storeId}`),
  'the social feed': () => openPath('social'),
};

async function openCollection() {
  const shopper = await registerShopper();
  for (const product of products.slice(0, PAGE_SIZE)) {
    await shopper.put(`/wishlist/items/${product.id}`, {});
  }
  await openPath('wishlist', shopper);
  await pressButtons('Saved');
}

function scrollTo(scrollView, y: number) {
  fireEvent.scroll(scrollView, {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 390, height: 10_000 },
      layoutMeasurement: { width: 390, height: 800 },
    },
  });
}

function getPagedList() {
  return screen.UNSAFE_getAllByType(FlatList).findLast(({ props }) => props.onEndReached);
}

/** The first letter can change more than the input, such as by enabling a button, so this types the second. */
async function listKeystrokeRerenders(label: string) {
  await fillFields({ [label]: 'q' });
  return listRerenders(() => fillFields({ [label]: 'qz' }));
}

describe('a heart', () => {
  it('re-renders only itself on Home', async () => {
    await openPath();

    expect(await listRerenders(() => pressButtons('Save to wishlist'))).toEqual(['icon heart']);
  });

  // Home stays mounted under these screens, and its feed can hold the same product.
  it.each([
    ['search results', listOpeners['search results']],
    ['a store', listOpeners['a store']],
    ['a product', () => openPath(`products/${products[0].id}`)],
  ])('re-renders only hearts on %s', async (_screenName, openScreen) => {
    await openScreen();

    expect(new Set(await listRerenders(() => pressButtons('Save to wishlist')))).toEqual(
      new Set(['icon heart']),
    );
  });

  it('re-renders no card in a collection', async () => {
    await openCollection();

    expect(await listRerenders(() => pressButtons('Remove from wishlist'))).not.toContain(`text ${title}`);
  });

  it('re-renders only its own post in the social feed, once', async () => {
    await openPath('social');

    const rerenders = await listRerenders(() => pressButtons('Like'));

    expect(rerenders.filter((id) => id === 'image' || id === 'text Discover')).toEqual(['image']);
  });
});

describe('scrolling', () => {
  it.each(Object.keys(listOpeners))('re-renders nothing in %s', async (listName) => {
    await listOpeners[listName]();

    expect(await listRerenders(() => scrollTo(getPagedList(), 200))).toEqual([]);
  });

  it.each(Object.keys(listOpeners))('to the next page of %s re-renders only the footer', async (listName) => {
    await listOpeners[listName]();

    const rerenders = await listRerenders(() => fireEvent(getPagedList(), 'endReached'));

    expect(getPagedList().props.data).toHaveLength(2 * PAGE_SIZE);
    expect(rerenders.filter((id) => id !== 'text Show more')).toEqual([]);
  });

  it("re-renders nothing when a product's title passes under the header", async () => {
    await openProduct(await createShirt());
    const page = screen
      .UNSAFE_getAllByType(ScrollView)
      .findLast(({ props }) => props.onScroll && !props.horizontal);

    expect(await listRerenders(() => scrollTo(page, 2000))).toEqual([]);
  });
});

describe('a keystroke', () => {
  const SEARCH_FIELD_IDS = ['icon magnify', 'input', 'icon close-circle'];
  const COMPOSER_IDS = ['input', 'icon arrow-up'];

  it('re-renders only the search bar and its suggestions', async () => {
    // Another test's product can start with the typed letter, and would then be suggested.
    setQueryParameters('GET /search/suggestions', { q: createUniqueWord() });
    await openPath('search');

    const rerenders = await listKeystrokeRerenders('Search products');

    expect(new Set(rerenders)).toEqual(
      new Set([...SEARCH_FIELD_IDS, 'icon camera-outline', 'text Search for “qz”', 'icon chevron-right']),
    );
  });

  it('re-renders only the search field above a list', async () => {
    await openPath('social');
    await pressButtons('New post');

    expect(await listKeystrokeRerenders('Search products')).toEqual(SEARCH_FIELD_IDS);
  });

  it('re-renders only the composer under a post', async () => {
    await openPath(`posts/${post.id}`);

    expect(await listKeystrokeRerenders('Add a comment')).toEqual(COMPOSER_IDS);
  });

  it('re-renders only the composer in Ask AI', async () => {
    await openProduct(await createShirt());
    await pressButtons('Ask AI');
    await submitField('Ask about this product', 'What is it made of?');
    await screen.findByText(/^From /);

    expect(await listKeystrokeRerenders('Ask about this product')).toEqual(COMPOSER_IDS);
  });

  it('re-renders only its field in the address form', async () => {
    await openPath('profile');
    await pressButtons('Addresses', 'Add an address');

    expect(await listKeystrokeRerenders('Street')).toEqual(['text Street', 'input']);
  });

  it('re-renders only the coupon field in checkout', async () => {
    const label = 'Coupon code (optional)';
    await (await createCart()).openCart();
    await pressButtons('Go to checkout');

    expect(await listKeystrokeRerenders(label)).toEqual([`text ${label}`, 'input', 'icon close']);
  });
});

it('re-renders nothing after a poll of an unchanged inbox', async () => {
  await openPath();
  await waitForFirstPoll();
  const pollCount = countRequests('GET /notifications/updates');

  expect(await listRerenders(resumeApp)).toEqual([]);
  expect(countRequests('GET /notifications/updates')).toBeGreaterThan(pollCount);
});
