import { Autocomplete, TextField } from '@mui/material';
import type { ReactElement } from 'react';
import { useGetList } from 'react-admin';
import { useController } from 'react-hook-form';
import type { Store } from 'wislet-client/types';

/** Suggests the existing stores, and accepts a new name. */
export function StoreNameInput(): ReactElement {
  const { field, fieldState } = useController<{ storeName: string }>({
    name: 'storeName',
    rules: { required: 'Required' },
  });
  const { data: stores = [] } = useGetList<Store>('stores', { filter: { q: field.value } });

  return (
    <Autocomplete
      freeSolo
      options={stores.map(({ name }) => name)}
      // The server has matched them, and folds more spellings than the default filter does.
      filterOptions={(options) => options}
      inputValue={field.value}
      onInputChange={(_event, storeName) => field.onChange(storeName)}
      renderInput={(inputProps) => (
        <TextField
          {...inputProps}
          size="small"
          label="Store"
          required
          error={fieldState.invalid}
          helperText={fieldState.error?.message ?? 'Choose a store, or type a name to create one.'}
        />
      )}
    />
  );
}
