import type { ReactElement } from 'react';
import { StorePricingSchema } from 'wislet-client/schemas';
import { DecimalInput } from './DecimalInput';

interface MultiplierInputProps {
  source: string;
  label: string;
  helperText: string;
  isRequired?: boolean;
}

/** US dollars per unit of a supplier's currency, which can be as small as a Lebanese pound. */
export function MultiplierInput(props: MultiplierInputProps): ReactElement {
  return (
    <DecimalInput
      {...props}
      min={0.000001}
      max={StorePricingSchema.properties.priceMultiplier.maximum}
      decimalCount={10}
    />
  );
}
