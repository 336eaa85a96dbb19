import type { Database } from '#database/database.js';
import { type AuditedPart, defineRoute } from '#http/route.js';
import { idParamsSchema, idSchema } from '#http/schemas.js';
import type { StorageContext } from '#storage.js';
import {
  newMemberSchema,
  type SellerAccount,
  sellerAccountSchema,
  sellerStoreEditSchema,
  sellerStoreSchema,
  sellerTermsEditSchema,
} from './seller-accounts.schema.js';
import {
  addMemberByContact,
  editSellerTerms,
  getSellerAccount,
  removeMember,
} from './seller-accounts.service.js';
import { editSellerStore, getSellerStore } from './seller-store.service.js';

function readStoreParts(database: Database, storeId: string): AuditedPart[] {
  const { pickupAddress, pickupPhone, ...fields } = getSellerStore(database, storeId);
  return [{ values: fields }, { values: { pickupAddress, pickupPhone }, isPersonal: true }];
}

const ACCOUNT_AUDIT = {
  getSubject: ({ storeName }: SellerAccount): string => storeName,
  readParts({ context, params }: { context: StorageContext; params: { id: string } }): AuditedPart[] {
    const { commissionPercent, members, pickupAddress, pickupPhone } = getSellerAccount(context, params.id);
    return [
      { values: { commissionPercent, members: members.map(({ id }) => `Shopper ${id}`).join(', ') } },
      { values: { pickupAddress, pickupPhone }, isPersonal: true },
    ];
  },
};

export const sellerAccountRoutes = [
  defineRoute({
    method: 'get',
    path: '/seller/store',
    operationId: 'getSellerStore',
    summary: 'Get your store',
    access: 'seller',
    response: sellerStoreSchema,
    handler: ({ context, user }) => getSellerStore(context.database, user.storeId),
  }),
  defineRoute({
    method: 'patch',
    path: '/seller/store',
    operationId: 'updateSellerStore',
    summary: 'Edit a store as its seller',
    access: 'seller',
    quota: { perUser: 100 },
    body: sellerStoreEditSchema,
    response: sellerStoreSchema,
    audit: {
      getSubject: ({ name }) => name,
      readParts: ({ context, user }) => readStoreParts(context.database, user.storeId),
    },
    handler: ({ context, user, body }) => editSellerStore(context.database, user, body),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/stores/:id/seller',
    operationId: 'getSellerAccount',
    summary: "Get a store's members, commission and earnings",
    access: 'operator',
    params: idParamsSchema,
    response: sellerAccountSchema,
    handler: ({ context, params }) => getSellerAccount(context, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/operator/stores/:id/seller',
    operationId: 'updateSellerTerms',
    summary: "Edit a store's commission or pickup details",
    access: 'operator',
    params: idParamsSchema,
    body: sellerTermsEditSchema,
    response: sellerAccountSchema,
    audit: ACCOUNT_AUDIT,
    handler: ({ context, params, body }) => editSellerTerms(context, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/stores/:id/members',
    operationId: 'addStoreMember',
    summary: 'Add a member to a store',
    access: 'operator',
    params: idParamsSchema,
    body: newMemberSchema,
    response: sellerAccountSchema,
    audit: ACCOUNT_AUDIT,
    handler: ({ context, params, body }) => addMemberByContact(context, params.id, body),
    idempotency: { replayRequest: ({ context, params }) => getSellerAccount(context, params.id) },
  }),
  defineRoute({
    method: 'delete',
    path: '/operator/stores/:id/members/:userId',
    operationId: 'removeStoreMember',
    summary: 'Remove a member from a store',
    access: 'operator',
    params: idParamsSchema.extend({ userId: idSchema }),
    response: sellerAccountSchema,
    audit: ACCOUNT_AUDIT,
    handler: ({ context, params }) => removeMember(context, params.id, params.userId),
  }),
];
