import { Box, Button, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { BooleanInput } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import { updateDeliveryRate } from 'wislet-client/api';
import { DeliveryRateSchema } from 'wislet-client/schemas';
import type { DeliveryRate } from 'wislet-client/types';
import { useDeliveryRatesQuery } from '../../api/queries';
import { ActionForm, SubmitBar } from '../../components/ActionForm';
import { Columns } from '../../components/Columns';
import { DecimalInput } from '../../components/inputs/DecimalInput';
import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { GOVERNORATE_NAMES } from '../../domain/governorates';

const CHARGE_RULES = {
  unit: 'USD',
  max: DeliveryRateSchema.properties.baseUsd.maximum,
  decimalCount: 2,
  isMoney: true,
  isRequired: true,
};

function CopyRateButton({ index }: { index: number }): ReactElement {
  const { getValues, setValue } = useFormContext<{ rates: DeliveryRate[] }>();

  function copyRate(): void {
    const rate = getValues(`rates.${index}`);
    const rates = getValues('rates').map(({ governorate }) => ({ ...rate, governorate }));
    setValue('rates', rates, { shouldDirty: true });
  }

  return (
    <Button size="small" onClick={copyRate} sx={{ minHeight: 40 }}>
      Copy to all
    </Button>
  );
}

function DeliveryRatesForm({ storedRates }: { storedRates: DeliveryRate[] }): ReactElement {
  async function saveRates({ rates }: { rates: DeliveryRate[] }): Promise<string> {
    const changedRates = rates.filter(
      (rate, index) => JSON.stringify(rate) !== JSON.stringify(storedRates[index]),
    );
    await Promise.all(
      changedRates.map(({ governorate, ...body }) => updateDeliveryRate({ path: { governorate }, body })),
    );
    return 'Delivery rates saved.';
  }

  return (
    <ActionForm initialValues={{ rates: storedRates }} onSubmit={saveRates} warnWhenUnsavedChanges>
      <Stack spacing={2} sx={{ maxWidth: 880 }}>
        <Section title="Where we deliver" hint="Shoppers cannot order to a governorate that is switched off.">
          {storedRates.map(({ governorate }, index) => (
            <Box key={governorate} role="group" aria-label={GOVERNORATE_NAMES[governorate]}>
              <Columns weights={[2, 2, 2, 1]}>
                <BooleanInput
                  source={`rates.${index}.available`}
                  label={GOVERNORATE_NAMES[governorate]}
                  helperText={false}
                />
                <DecimalInput source={`rates.${index}.baseUsd`} label="Base charge" {...CHARGE_RULES} />
                <DecimalInput source={`rates.${index}.perKgUsd`} label="Per kg" {...CHARGE_RULES} />
                <CopyRateButton index={index} />
              </Columns>
            </Box>
          ))}
        </Section>
        <SubmitBar label="Save rates" />
      </Stack>
    </ActionForm>
  );
}

export function DeliveryRatesPage(): ReactElement {
  const ratesQuery = useDeliveryRatesQuery();

  return (
    <Page title="Delivery rates" subtitle="An order pays the base charge plus the rate per kg of its weight">
      <QueryBoundary query={ratesQuery}>{(rates) => <DeliveryRatesForm storedRates={rates} />}</QueryBoundary>
    </Page>
  );
}
