import type { ReactElement } from 'react';
import { required, SelectInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { changeStorePricing, previewStoreRepricing } from 'wislet-client/api';
import type {
  OperatorStore,
  PreviewStoreRepricingData,
  PriceRounding,
  RepricingPreview,
  StorePricing,
} from 'wislet-client/types';
import { usePreviewQuery } from '../../api/usePreviewQuery';
import { Columns } from '../../components/Columns';
import { DialogButton } from '../../components/DialogButton';
import { FactList } from '../../components/FactList';
import { ConflictField } from '../../components/forms/ConflictField';
import { MultiplierInput } from '../../components/inputs/MultiplierInput';
import { ValueChangeTable } from '../../components/lists/ValueChangeTable';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { formatCount } from '../../domain/formats';
import { PRICE_ROUNDING_NAMES } from '../../domain/supplierFields';

const ROUNDING_CHOICES = Object.entries(PRICE_ROUNDING_NAMES).map(([id, name]) => ({ id, name }));

function describePreview({
  changedVariantCount,
  keptVariantCount,
  unpricedProductCount,
}: RepricingPreview): string {
  return [
    changedVariantCount === 0
      ? 'No price will change.'
      : `${formatCount(changedVariantCount, 'price')} will change.`,
    keptVariantCount > 0 && `${formatCount(keptVariantCount, 'price')} set by hand will stay.`,
    unpricedProductCount > 0 &&
      `${formatCount(unpricedProductCount, 'product')} without a supplier's price will stay, until a file gives one.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function PricePreview(request: Omit<PreviewStoreRepricingData, 'url'>): ReactElement {
  const previewQuery = usePreviewQuery('repricing', request, (input) => previewStoreRepricing(input));

  return (
    <QueryBoundary query={previewQuery}>
      {(preview) => (
        <>
          <Notice tone="info">{describePreview(preview)}</Notice>
          {preview.changes.length > 0 && <ValueChangeTable changes={preview.changes} />}
        </>
      )}
    </QueryBoundary>
  );
}

function PricingInputs({ storeId }: { storeId: string }): ReactElement {
  const { priceMultiplier, priceRounding = 'none' } = useWatch<StorePricing>();

  return (
    <>
      <Columns weights={[1, 1, 1]}>
        <MultiplierInput
          source="priceMultiplier"
          label="Price multiplier"
          isRequired
          helperText="Exchange rate, customs and margin."
        />
        <ConflictField
          source="priceRounding"
          renderValue={(rounding: PriceRounding) => PRICE_ROUNDING_NAMES[rounding]}
        >
          <SelectInput
            source="priceRounding"
            label="Rounding"
            choices={ROUNDING_CHOICES}
            validate={required()}
            helperText={false}
            sx={{ margin: 0 }}
          />
        </ConflictField>
        <MultiplierInput
          source="costMultiplier"
          label="Cost multiplier"
          helperText="The supplier's price to our cost in dollars."
        />
      </Columns>
      {typeof priceMultiplier === 'number' && priceMultiplier > 0 && (
        <PricePreview path={{ id: storeId }} query={{ priceMultiplier, priceRounding }} />
      )}
    </>
  );
}

function formatMultiplier(multiplier: number | null): string {
  return multiplier === null ? 'Not set' : `× ${multiplier}`;
}

export function StorePricingSection({ id, name, pricing }: OperatorStore): ReactElement {
  async function savePricing(values: StorePricing, base: StorePricing): Promise<string> {
    await changeStorePricing({ path: { id }, body: { ...values, base } });
    return 'Saved. The new prices are being applied.';
  }

  const changeButton = (
    <DialogButton
      label="Change prices"
      title={`Prices of ${name}`}
      submitLabel="Save and reprice"
      size="small"
      initialValues={pricing}
      onSubmit={savePricing}
    >
      <PricingInputs storeId={id} />
    </DialogButton>
  );
  return (
    <Section title="Prices" hint="How the supplier's prices become ours" action={changeButton}>
      <FactList
        align="right"
        facts={{
          'Price multiplier': formatMultiplier(pricing.priceMultiplier),
          Rounding: PRICE_ROUNDING_NAMES[pricing.priceRounding],
          'Cost multiplier': formatMultiplier(pricing.costMultiplier),
        }}
      />
    </Section>
  );
}
