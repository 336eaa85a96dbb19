import type { DataProvider, GetListParams, GetManyParams, Identifier, RaRecord } from 'react-admin';
import * as api from 'wislet-client/api';

interface ResourceApi {
  listItems: (request: {
    query: { cursor?: string; limit: number; storeId?: string };
  }) => Promise<{ data: { items: RaRecord[]; nextCursor: string | null } }>;
  getItem?: (request: { path: { id: string } }) => Promise<{ data: RaRecord }>;
}

const API_BY_RESOURCE: Partial<Record<string, ResourceApi>> = {
  orders: { listItems: api.listOperatorOrders, getItem: api.getOperatorOrder },
  returns: { listItems: api.listOperatorReturns, getItem: api.getOperatorReturn },
  couriers: { listItems: () => api.listCouriers(), getItem: api.getCourier },
  settlements: { listItems: api.listSettlements },
  products: { listItems: api.listOperatorProducts, getItem: api.getOperatorProduct },
  'catalog-imports': { listItems: api.listCatalogImports, getItem: api.getCatalogImport },
  stores: { listItems: api.listOperatorStores, getItem: api.getOperatorStore },
  shoppers: { listItems: api.listOperatorShoppers, getItem: api.getOperatorShopper },
  tickets: { listItems: api.listOperatorTickets, getItem: api.getOperatorTicket },
  'seller-applications': {
    listItems: api.listOperatorSellerApplications,
    getItem: api.getOperatorSellerApplication,
  },
  'product-submissions': { listItems: api.listProductSubmissions },
  'pickup-list': { listItems: api.getPickupList },
  payouts: { listItems: api.listSellerBalances, getItem: api.getSellerAccount },
  'store-payouts': {
    listItems: ({ query: { storeId = '', ...query } }) =>
      api.listStorePayouts({ path: { id: storeId }, query }),
  },
  'earning-entries': {
    listItems: ({ query: { storeId = '', ...query } }) =>
      api.listStoreEarningEntries({ path: { id: storeId }, query }),
  },
  moderation: { listItems: api.listModerationCases },
  'product-requests': { listItems: api.listOperatorProductRequests, getItem: api.getOperatorProductRequest },
  coupons: { listItems: api.listCoupons, getItem: api.getCoupon },
  broadcasts: { listItems: api.listBroadcasts },
  'pending-deletions': { listItems: api.listPendingDeletions },
  'failed-jobs': { listItems: api.listFailedJobs },
  'audit-entries': { listItems: api.listAuditEntries },
};

// react-admin asks for numbered pages, in order; each response holds the cursor of the next.
const cursorsByPageKey = new Map<string, string | undefined>();

function rejectUnsupported(resource: string): never {
  throw new Error(`resource ${resource} does not support this data provider method`);
}

async function getRecord<Item extends RaRecord>(resource: string, id: Identifier): Promise<Item> {
  const getItem = API_BY_RESOURCE[resource]?.getItem ?? rejectUnsupported(resource);
  return (await getItem({ path: { id: String(id) } })).data as Item;
}

/** Serves reads. Writes are actions such as "confirm" or "suspend", so pages call the typed client for them. */
export const dataProvider: DataProvider = {
  async getList<Item extends RaRecord>(resource: string, params: GetListParams) {
    const { listItems } = API_BY_RESOURCE[resource] ?? rejectUnsupported(resource);
    const { page = 1, perPage = 25 } = params.pagination ?? {};
    const query = { ...(params.filter as object), limit: perPage };
    const getPageKey = (pageNumber: number): string => JSON.stringify([resource, query, pageNumber]);
    const { data } = await listItems({ query: { ...query, cursor: cursorsByPageKey.get(getPageKey(page)) } });
    cursorsByPageKey.set(getPageKey(page + 1), data.nextCursor ?? undefined);
    return {
      data: data.items as Item[],
      pageInfo: { hasNextPage: data.nextCursor !== null, hasPreviousPage: page > 1 },
    };
  },
  getOne: async (resource, { id }) => ({ data: await getRecord(resource, id) }),
  getMany: async <Item extends RaRecord>(resource: string, { ids }: GetManyParams<Item>) => ({
    data: await Promise.all(ids.map((id) => getRecord<Item>(resource, id))),
  }),
  getManyReference: rejectUnsupported,
  create: rejectUnsupported,
  update: rejectUnsupported,
  updateMany: rejectUnsupported,
  delete: rejectUnsupported,
  deleteMany: rejectUnsupported,
};
