import type { ReactElement } from 'react';
import { AutocompleteInput, ReferenceInput, required } from 'react-admin';
import type { OperatorProductSummary } from 'wislet-client/types';
import { getPreferredText } from '../../domain/formats';

/** A required choice among the products for sale. */
export function ProductInput({ source }: { source: string }): ReactElement {
  return (
    <ReferenceInput source={source} reference="products">
      <AutocompleteInput
        label="Product"
        optionText={({ title }: OperatorProductSummary) => getPreferredText(title)}
        getOptionDisabled={({ isListed }: OperatorProductSummary) => !isListed}
        validate={required()}
        helperText={false}
      />
    </ReferenceInput>
  );
}
