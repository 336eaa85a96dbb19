import type { ReactElement } from 'react';
import { AutocompleteInput, BooleanInput } from 'react-admin';
import { createStore, updateStore } from 'wislet-client/api';
import { StoreInputSchema } from 'wislet-client/schemas';
import type { Store } from 'wislet-client/types';
import { Columns } from '../../components/Columns';
import { EditDialogButton } from '../../components/EditDialogButton';
import { ContentInput } from '../../components/inputs/ContentInput';
import { DecimalInput } from '../../components/inputs/DecimalInput';
import { ImagesInput } from '../../components/inputs/ImagesInput';
import { COUNTRY_CHOICES } from '../../domain/countries';

const FIELD_SCHEMAS = StoreInputSchema.properties;

interface StoreValues extends Pick<Store, 'name' | 'isLocal' | 'minLeadTimeDays' | 'maxLeadTimeDays'> {
  country: string | null;
  images: string[];
}

const NEW_STORE = { name: '', country: null, isLocal: false, minLeadTimeDays: null, maxLeadTimeDays: null };

/** Edits store, or creates one if it is absent. */
export function StoreDialogButton({ store }: { store?: Store }): ReactElement {
  async function saveStore({ images, country, ...fields }: StoreValues): Promise<string> {
    const body = { ...fields, country: country ?? '', logoUrl: images[0] ?? null };
    await (store ? updateStore({ path: { id: store.id }, body }) : createStore({ body }));
    return 'Store saved.';
  }

  return (
    <EditDialogButton<StoreValues>
      noun="store"
      isNew={!store}
      initialValues={{ ...NEW_STORE, ...store, images: store?.logoUrl ? [store.logoUrl] : [] }}
      onSubmit={saveStore}
    >
      <Columns>
        <ContentInput source="name" label="Name" maxLength={FIELD_SCHEMAS.name.maxLength} isRequired />
        <AutocompleteInput
          source="country"
          label="Country"
          choices={COUNTRY_CHOICES}
          helperText={false}
          autoHighlight
        />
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
      <BooleanInput source="isLocal" label="Local Lebanese business" helperText={false} />
      <ImagesInput purpose="logo" />
    </EditDialogButton>
  );
}
