import type { ReactElement } from 'react';
import { AutocompleteInput, ReferenceInput, required, SelectInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import type { OperatorProductSummary } from 'wislet-client/types';
import { Columns } from '../../components/Columns';
import { StoreInput } from '../../components/inputs/StoreInput';
import { getPreferredText } from '../../domain/formats';

export interface TargetValues {
  targetKind: 'none' | 'product' | 'store' | 'sell';
  targetProductId: string;
  targetStoreId: string;
}

const TARGET_CHOICES: { id: TargetValues['targetKind']; name: string }[] = [
  { id: 'none', name: 'Only the message' },
  { id: 'product', name: 'A product' },
  { id: 'store', name: 'A store' },
  { id: 'sell', name: 'Sell With Us' },
];

/** Returns the path in the app that a tap on the notification opens. */
export function buildTarget({ targetKind, targetProductId, targetStoreId }: TargetValues): string {
  return { none: '', product: `products/${targetProductId}`, store: `stores/${targetStoreId}`, sell: 'sell' }[
    targetKind
  ];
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
      {targetKind === 'product' && (
        <ReferenceInput source="targetProductId" reference="products">
          <AutocompleteInput
            label="Product"
            optionText={({ title }: OperatorProductSummary) => getPreferredText(title)}
            getOptionDisabled={({ isListed }: OperatorProductSummary) => !isListed}
            validate={required()}
            helperText={false}
          />
        </ReferenceInput>
      )}
    </Columns>
  );
}
