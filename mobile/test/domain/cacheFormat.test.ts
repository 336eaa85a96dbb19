import Ajv from 'ajv/dist/2020';
import openApiDocument from '../../../server/openapi.json';
import { CACHE_FORMAT_VERSION, deserializeCache } from '../../src/queries/core/cacheFormat';
import { queryKeys } from '../../src/queries/queryKeys';
import releasedCache from '../support/cacheVersion1.json';

const createReference = (schemaName: string) => ({ $ref: `api#/components/schemas/${schemaName}` });
const createArraySchema = (schemaName: string) => ({ type: 'array', items: createReference(schemaName) });
const createPagesSchema = (schemaName: string) => ({
  required: ['pages'],
  properties: { pages: { items: { properties: { items: createArraySchema(schemaName) } } } },
});

const ajv = new Ajv({ strict: false, validateFormats: false }).addSchema(openApiDocument, 'api');

function listQueryData(cache: object, migrations?) {
  return deserializeCache(JSON.stringify(cache), migrations).clientState.queries.map(
    ({ state }) => state.data,
  );
}

// A failure here means that CACHE_MIGRATIONS needs another entry.
it.each([
  [queryKeys.currentUser, createReference('User')],
  [queryKeys.categories, createArraySchema('Category')],
  [queryKeys.feed, createPagesSchema('ProductSummary')],
  [queryKeys.followedStores, createArraySchema('Store')],
  [queryKeys.suggestedStores, createArraySchema('Store')],
  [queryKeys.wishlistSummary, createReference('Wishlist')],
  [queryKeys.wishlistItems('1'), createPagesSchema('WishlistItem')],
  [queryKeys.cart, createReference('Cart')],
  [queryKeys.addresses, createArraySchema('Address')],
  [queryKeys.orderList, createPagesSchema('Order')],
  [queryKeys.openOrder, createPagesSchema('Order')],
  [queryKeys.order('1'), createReference('Order')],
  [queryKeys.notificationList, createPagesSchema('Notification')],
])('upgrades %j of format version 1 to the current response schema', (queryKey, schema) => {
  const { queries } = deserializeCache(JSON.stringify(releasedCache)).clientState;

  ajv.validate(schema, queries.find(({ queryHash }) => queryHash === JSON.stringify(queryKey)).state.data);

  expect(ajv.errors).toBeNull();
});

it('applies only the migrations after the stored format version, in order', () => {
  const migrations = ['a', 'b', 'c'].map((suffix) => ({ state }) => ({
    state: { data: state.data + suffix },
  }));

  const data = listQueryData(
    { formatVersion: 2, clientState: { queries: [{ state: { data: '' } }] } },
    migrations,
  );

  expect(data).toEqual(['bc']);
});

it('reads a cache of a later format version as empty', () => {
  expect(listQueryData({ ...releasedCache, formatVersion: CACHE_FORMAT_VERSION + 1 })).toEqual([]);
});
