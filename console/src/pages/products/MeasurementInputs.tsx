import type { ReactElement } from 'react';
import { VariantMeasurementsSchema } from 'wislet-client/schemas';
import { DecimalInput } from '../../components/inputs/DecimalInput';

const MEASUREMENT_LABELS = { chestCm: 'Chest', waistCm: 'Waist', hipsCm: 'Hips', footCm: 'Foot' };

/** The cells of one size chart row. source names its VariantMeasurements. */
export function MeasurementInputs({ source }: { source: string }): ReactElement[] {
  return Object.entries(MEASUREMENT_LABELS).map(([name, label]) => (
    <DecimalInput
      key={name}
      source={`${source}.${name}`}
      label={label}
      min={1}
      max={VariantMeasurementsSchema.properties.chestCm.maximum}
      decimalCount={2}
    />
  ));
}
