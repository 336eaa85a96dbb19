import type { Product } from 'wislet-client/types';
import { operator } from './api';

function updateFirstVariant({ id, variants: [variant] }: Product, change: object) {
  return operator.patch(`/operator/products/${id}/variants`, { variants: [{ id: variant.id, ...change }] });
}

export function setVariantPrice(product: Product, priceUsd: number) {
  return updateFirstVariant(product, { priceUsd });
}

export function sellOutVariant(product: Product) {
  return updateFirstVariant(product, { stock: 0, expectedStock: product.variants[0].stock });
}
