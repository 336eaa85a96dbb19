import type { UseQueryResult } from '@tanstack/react-query';
import {
  createSellerProduct,
  getSellerProduct,
  listSellerProducts,
  updateSellerProduct,
  withdrawProductChanges,
} from 'wislet-client/api';
import type { SellerProduct, SellerProductSummary } from 'wislet-client/types';
import { findProblem } from '../api/problem';
import { createProductDraft, type ProductDraft } from '../domain/productDraft';
import { buildProductInput, buildProductUpdate } from '../domain/productRequests';
import type { Mutation } from './core/useOptimisticMutation';
import { usePagedQuery, type PagedQuery } from './core/usePagedQuery';
import { usePhotoUpload, type UploadState } from './core/usePhotoUpload';
import { useScreenQuery } from './core/useScreenQuery';
import { useWriteMutation } from './core/useWriteMutation';
import type { ProductEdit } from './productDrafts';
import { queryKeys } from './queryKeys';

type ProductResponse = Promise<{ data: SellerProduct }>;

export function useSellerProductsQuery(text: string): PagedQuery<SellerProductSummary> {
  return usePagedQuery({
    queryKey: queryKeys.sellerProducts(text),
    fetchPage: (cursor) => listSellerProducts({ query: { q: text, cursor } }),
  });
}

/** It is not cached, because a form must not start from an old stock. */
export function useSellerProductQuery(productId: string): UseQueryResult<SellerProduct> {
  return useScreenQuery({
    queryKey: queryKeys.sellerProduct(productId),
    queryFn: async () => (await getSellerProduct({ path: { id: productId } })).data,
    gcTime: 0,
  });
}

function sendUpdate(
  product: SellerProduct,
  initialDraft: ProductDraft,
  draft: ProductDraft,
): ProductResponse {
  return updateSellerProduct({
    path: { id: product.id },
    body: buildProductUpdate(product, initialDraft, draft),
  });
}

/** If an earlier version of draft was stored without a response, that product is updated instead. */
async function sendNewProduct(draft: ProductDraft, idempotencyKey: string): ProductResponse {
  try {
    return await createSellerProduct({
      body: buildProductInput(draft),
      headers: { 'idempotency-key': idempotencyKey },
    });
  } catch (error) {
    const productId = findProblem(error)?.recordId;
    if (productId === undefined) {
      throw error;
    }
    const { data: product } = await getSellerProduct({ path: { id: productId } });
    return sendUpdate(product, createProductDraft(product), draft);
  }
}

/** product is the version that the seller last saw. Without it, a product is created. */
type ProductSave = ProductEdit & { product?: SellerProduct };

/** onStored runs even if the screen has closed meanwhile. */
export function useSaveProductMutation(
  onStored?: () => Promise<void>,
): Mutation<ProductSave, SellerProduct> & UploadState {
  const { uploadPhotos, ...uploadState } = usePhotoUpload('product');
  const mutation = useWriteMutation({
    sendRequest: async ({ product, ...edit }: ProductSave) => {
      const draft = { ...edit.draft, photoUris: await uploadPhotos(edit.draft.photoUris) };
      const response = await (product
        ? sendUpdate(product, edit.initialDraft, draft)
        : sendNewProduct(draft, edit.idempotencyKey));
      await onStored?.();
      return response;
    },
    staleQueryKeys: [queryKeys.seller, queryKeys.productLists],
    isErrorShownInline: true,
  });
  return { ...mutation, ...uploadState };
}

export function useWithdrawChangesMutation(productId: string): Mutation {
  return useWriteMutation({
    sendRequest: () => withdrawProductChanges({ path: { id: productId } }),
    staleQueryKeys: [queryKeys.seller],
  });
}
