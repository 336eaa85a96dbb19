import type { VariantOptions } from '../products/products.schema.js';

/** An absent field is one that the file does not carry: the stored value stays. */
export interface ImportedVariant {
  options: VariantOptions;
  priceCents: number;
  compareAtPriceCents?: number;
  sku?: string;
  weightGrams?: number;
  stock?: number;
}

export interface ImportedProduct {
  handle: string;
  title: string;
  description: string;
  attributes: [name: string, value: string][];
  categoryId?: string;
  imageSources: string[];
  /** Empty if nothing of the product is for sale. */
  variants: ImportedVariant[];
}
