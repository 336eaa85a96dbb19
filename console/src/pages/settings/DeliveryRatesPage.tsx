import { Box, Button } from '@mui/material';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { BooleanInput } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import { updateDeliveryRates } from 'wislet-client/api';
import { DeliveryRateSchema } from 'wislet-client/schemas';
import type { DeliveryRate, Governorate } from 'wislet-client/types';
import { DELIVERY_RATES_QUERY_KEY, useDeliveryRatesQuery } from '../../api/queries';
import { Columns } from '../../components/Columns';
import { RecordForm } from '../../components/forms/RecordForm';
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

interface RateValues {
  rates: Record<string, DeliveryRate>;
}

function keyByGovernorate(rates: DeliveryRate[]): RateValues['rates'] {
  return Object.fromEntries(rates.map((rate) => [rate.governorate, rate]));
}

function CopyRateButton({ source }: { source: `rates.${Governorate}` }): ReactElement {
  const { getValues, setValue } = useFormContext<RateValues>();

  function copyRate(): void {
    const rate = getValues(source);
    const rates = Object.values(getValues('rates')).map(({ governorate }) => ({ ...rate, governorate }));
    setValue('rates', keyByGovernorate(rates), { shouldDirty: true });
  }

  return (
    <Button size="small" onClick={copyRate} sx={{ minHeight: 40 }}>
      Copy to all
    </Button>
  );
}

function DeliveryRatesForm({ storedRates }: { storedRates: DeliveryRate[] }): ReactElement {
  const queryClient = useQueryClient();

  async function saveRates({ rates }: RateValues, base: RateValues): Promise<string> {
    const body = { rates: Object.values(rates), base: { rates: Object.values(base.rates) } };
    const { data } = await updateDeliveryRates({ body });
    queryClient.setQueryData(DELIVERY_RATES_QUERY_KEY, data.items);
    return 'Delivery rates saved.';
  }

  return (
    <RecordForm
      storedValues={{ rates: keyByGovernorate(storedRates) }}
      onSubmit={saveRates}
      submitLabel="Save rates"
      maxWidth={880}
    >
      <Section title="Where we deliver" hint="Shoppers cannot order to a governorate that is switched off.">
        {storedRates.map(({ governorate }) => (
          <Box key={governorate} role="group" aria-label={GOVERNORATE_NAMES[governorate]}>
            <Columns weights={[2, 2, 2, 1]}>
              <BooleanInput
                source={`rates.${governorate}.available`}
                label={GOVERNORATE_NAMES[governorate]}
                helperText={false}
              />
              <DecimalInput source={`rates.${governorate}.baseUsd`} label="Base charge" {...CHARGE_RULES} />
              <DecimalInput source={`rates.${governorate}.perKgUsd`} label="Per kg" {...CHARGE_RULES} />
              <CopyRateButton source={`rates.${governorate}`} />
            </Columns>
          </Box>
        ))}
      </Section>
    </RecordForm>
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
