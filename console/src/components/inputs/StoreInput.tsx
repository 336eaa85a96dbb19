import type { ReactElement } from 'react';
import { AutocompleteInput, ReferenceInput, required } from 'react-admin';

interface StoreInputProps {
  source?: string;
  label?: string;
  isRequired?: boolean;
  helperText?: string;
}

export function StoreInput({
  source = 'storeId',
  label = 'Store',
  isRequired,
  helperText,
}: StoreInputProps): ReactElement {
  return (
    <ReferenceInput source={source} reference="stores">
      <AutocompleteInput
        label={label}
        optionText="name"
        validate={isRequired ? required() : undefined}
        helperText={helperText ?? false}
        autoHighlight
      />
    </ReferenceInput>
  );
}
