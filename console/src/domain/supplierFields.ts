import type { ChangedField, PriceRounding } from 'wislet-client/types';

export const FIELD_NAMES: Record<ChangedField, string> = {
  titleEn: 'Title',
  titleAr: 'Title in Arabic',
  descriptionEn: 'Description',
  descriptionAr: 'Description in Arabic',
  categoryId: 'Category',
  attributes: 'Attributes',
  images: 'Photos',
  options: 'Options',
  price: 'Price',
  sale: 'Sale',
  sku: 'SKU',
  weightGrams: 'Weight',
  active: 'For sale',
  stock: 'Stock',
};

export const PRICE_ROUNDING_NAMES: Record<PriceRounding, string> = {
  none: 'None',
  ninety_nine: 'To .99',
  whole_dollar: 'Up to whole dollars',
};
