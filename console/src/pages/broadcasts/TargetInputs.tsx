import type { ReactElement } from 'react';
import { AutocompleteInput, ReferenceInput, required, SelectInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import type { Coupon } from 'wislet-client/types';
import { Columns } from '../../components/Columns';
import { CategoryInput } from '../../components/inputs/CategoryInput';
import { ProductInput } from '../../components/inputs/ProductInput';
import { StoreInput } from '../../components/inputs/StoreInput';

export interface TargetValues {
  targetKind: 'none' | 'coupon' | 'deals' | 'category' | 'product' | 'store' | 'sell';
  targetCouponId: string;
  categoryId: string;
  targetProductId: string;
  targetStoreId: string;
}

const TARGET_CHOICES: { id: TargetValues['targetKind']; name: string }[] = [
  { id: 'none', name: 'Only the message' },
  { id: 'coupon', name: 'A coupon' },
  { id: 'deals', name: 'The deals list' },
  { id: 'category', name: 'A category' },
  { id: 'product', name: 'A product' },
  { id: 'store', name: 'A store' },
  { id: 'sell', name: 'Sell With Us' },
];

/** Returns the path in the app that a tap on the notification opens. */
export function buildTarget(values: TargetValues): string {
  const paths = {
    none: '',
    coupon: `coupons/${values.targetCouponId}`,
    deals: 'deals',
    category: `categories/${values.categoryId}`,
    product: `products/${values.targetProductId}`,
    store: `stores/${values.targetStoreId}`,
    sell: 'sell',
  };
  return paths[values.targetKind];
}

export function TargetInputs(): ReactElement {
  const targetKind = useWatch<TargetValues, 'targetKind'>({ name: 'targetKind' });

  return (
    <Columns>
      <SelectInput
        source="targetKind"
        label="A tap opens"
        choices={TARGET_CHOICES}
        validate={required()}
        helperText={false}
      />
      {targetKind === 'store' && <StoreInput source="targetStoreId" isRequired />}
      {targetKind === 'product' && <ProductInput source="targetProductId" />}
      {targetKind === 'category' && <CategoryInput isRequired />}
      {targetKind === 'coupon' && (
        <ReferenceInput source="targetCouponId" reference="coupons">
          <AutocompleteInput
            label="Coupon"
            optionText="code"
            getOptionDisabled={({ status }: Coupon) => status === 'ended' || status === 'used_up'}
            validate={required()}
            helperText={false}
          />
        </ReferenceInput>
      )}
    </Columns>
  );
}
