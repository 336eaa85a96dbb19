import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { SellerProduct } from 'wislet-client/types';
import { useSession } from '../context/ServicesContext';
import { createProductDraft, EMPTY_PRODUCT_DRAFT, type ProductDraft } from '../domain/productDraft';
import { queryKeys } from './queryKeys';

export interface ProductEdit {
  initialDraft: ProductDraft;
  draft: ProductDraft;
  /** It is stored with the draft, so that sending a new product again after a restart cannot list it twice. */
  idempotencyKey: string;
}

interface StoredProductEdit {
  /** What was stored when the screen opened: null for nothing, and undefined while it is being read. */
  storedEdit: ProductEdit | null | undefined;
  storeEdit: (edit: ProductEdit) => void;
  discardEdit: () => Promise<void>;
}

export function startProductEdit(product?: SellerProduct): ProductEdit {
  const draft = product ? createProductDraft(product) : EMPTY_PRODUCT_DRAFT;
  return { initialDraft: draft, draft, idempotencyKey: randomUUID() };
}

/** The unsent edit of a product, or of a new one, which the phone keeps until sign-out. */
export function useStoredProductEdit(productId = 'new'): StoredProductEdit {
  const { userStorage } = useSession();
  const storageKey = `productDraft:${productId}`;
  const { data: storedEdit } = useQuery({
    queryKey: queryKeys.productDraft(productId),
    queryFn: async () => JSON.parse((await userStorage.getItem(storageKey)) ?? 'null') as ProductEdit | null,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });

  return {
    storedEdit,
    storeEdit: (edit) => void userStorage.setItem(storageKey, JSON.stringify(edit)),
    discardEdit: () => userStorage.removeItem(storageKey),
  };
}
