import type { ReactElement } from 'react';
import { AutocompleteInput, BooleanInput } from 'react-admin';
import { createStore, updateStore } from 'wislet-client/api';
import { StoreInputSchema } from 'wislet-client/schemas';
import type { Store } from 'wislet-client/types';
import { Columns } from '../../components/Columns';
import { EditDialogButton } from '../../components/EditDialogButton';
import { ConflictField } from '../../components/forms/ConflictField';
import { ContentInput } from '../../components/inputs/ContentInput';
import { DecimalInput } from '../../components/inputs/DecimalInput';
import { ImagesInput } from '../../components/inputs/ImagesInput';
import { COUNTRY_CHOICES, getCountryName } from '../../domain/countries';

const FIELD_SCHEMAS = StoreInputSchema.properties;

type StoreFields = Omit<Store, 'id' | 'followerCount'>;

interface StoreValues extends Omit<StoreFields, 'country'> {
  country: string | null;
}

const NEW_STORE: StoreValues = {
  name: '',
  description: '',
  logoUrl: null,
  country: null,
  isLocal: false,
  minLeadTimeDays: null,
  maxLeadTimeDays: null,
};

function buildStoreFields({ country, ...fields }: StoreValues): StoreFields {
  return { ...fields, country: country ?? '' };
}

/** Edits store, or creates one if it is absent. */
export function StoreDialogButton({ store }: { store?: Store }): ReactElement {
  async function saveStore(values: StoreValues, baseValues: StoreValues): Promise<string> {
    const body = buildStoreFields(values);
    await (store
      ? updateStore({ path: { id: store.id }, body: { ...body, base: buildStoreFields(baseValues) } })
      : createStore({ body }));
    return 'Store saved.';
  }

  return (
    <EditDialogButton<StoreValues>
      noun="store"
      isNew={!store}
      initialValues={store ?? NEW_STORE}
      onSubmit={saveStore}
    >
      <Columns>
        <ContentInput source="name" label="Name" maxLength={FIELD_SCHEMAS.name.maxLength} isRequired />
        <ConflictField source="country" renderValue={getCountryName}>
          <AutocompleteInput
            source="country"
            label="Country"
            choices={COUNTRY_CHOICES}
            helperText={false}
            autoHighlight
          />
        </ConflictField>
        <DecimalInput
          source="minLeadTimeDays"
          label="Shortest lead time"
          unit="days"
          max={FIELD_SCHEMAS.minLeadTimeDays.maximum}
          helperText="From order to the shopper's door."
        />
        <DecimalInput
          source="maxLeadTimeDays"
          label="Longest lead time"
          unit="days"
          max={FIELD_SCHEMAS.maxLeadTimeDays.maximum}
          helperText="Leave both empty to promise no date."
        />
      </Columns>
      <ContentInput
        source="description"
        label="Description"
        maxLength={FIELD_SCHEMAS.description.maxLength}
        multiline
      />
      <BooleanInput source="isLocal" label="Local Lebanese business" helperText={false} />
      <ImagesInput purpose="logo" />
    </EditDialogButton>
  );
}
