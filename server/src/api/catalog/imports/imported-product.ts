import type { ProductClassification } from '../product-writer/stored-products.repository.js';
import type { VariantOptions } from '../products/products.schema.js';
import type { SupplierPrice } from '../supplier-values/supplier-prices.js';
import type { ProductValues, VariantValues } from '../supplier-values/supplier-values.js';

/** An absent field is one that the file does not carry: the stored value stays. */
export interface ImportedVariant {
  options: VariantOptions;
  price: SupplierPrice;
  sku?: string;
  weightGrams?: number;
  /** `available` is in stock, without a count. */
  stock?: number | 'available';
  /** The variants of a product with the same number share their stock. */
  stockPool?: number;
  /** Defaults to true. */
  active?: boolean;
  /** Only in our own export: the fields whose cells were changed since it was written. */
  editedFields?: (keyof VariantValues | 'stock')[];
}

export interface ImportedProduct {
  handle: string;
  values: Partial<ProductValues>;
  /** Merged by name into the product's attributes. */
  attributes: [name: string, value: string][];
  classification?: ProductClassification;
  /** Empty if nothing of the product is for sale. */
  variants: ImportedVariant[];
  /** If so, variants may lack some that the supplier still sells. */
  hasUnreadableRows?: boolean;
  /** Only in our own export, which holds an operator's edits and not a supplier's values. */
  editedFields?: (keyof ProductValues)[];
}
