import type { ReactElement } from 'react';
import { BooleanInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { VariantInputSchema } from 'wislet-client/schemas';
import { useStoreByName } from '../../api/queries';
import { Columns } from '../../components/Columns';
import { CategoryInput } from '../../components/inputs/CategoryInput';
import { DecimalInput } from '../../components/inputs/DecimalInput';
import { MultiplierInput } from '../../components/inputs/MultiplierInput';
import { Section } from '../../components/Section';
import { StoreNameInput } from './StoreNameInput';

export function ImportSettingsSection(): ReactElement {
  const store = useStoreByName(useWatch<{ storeName: string }, 'storeName'>({ name: 'storeName' }));
  const storeMultiplier = store?.pricing.priceMultiplier ?? undefined;

  return (
    <Section title="How to import it">
      <Columns>
        <StoreNameInput />
        <CategoryInput isRequired helperText="For new products whose type names none of our categories." />
        <MultiplierInput
          source="priceMultiplier"
          label="Price multiplier"
          helperText={
            storeMultiplier === undefined
              ? 'Exchange rate, customs and margin in one number. Enter 1 if the file has final prices in US dollars.'
              : `Leave it empty to use the store's, × ${storeMultiplier}.`
          }
        />
        <DecimalInput
          source="defaultStock"
          label="Default stock"
          max={VariantInputSchema.properties.stock.maximum}
          isRequired
          helperText="For variants whose stock the store does not track."
        />
      </Columns>
      <BooleanInput
        source="choosesColumns"
        label="Let me choose a plain sheet's columns"
        helperText={false}
      />
    </Section>
  );
}
