import type { ProductFilters } from '../../queries/products';

export interface FilterProps {
  filters: ProductFilters;
  onChange: (change: ProductFilters) => void;
}
