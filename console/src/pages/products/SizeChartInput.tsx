import { Add } from '@mui/icons-material';
import { Button, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { SizeLabelRowSchema } from 'wislet-client/schemas';
import type { SizeLabelRow } from 'wislet-client/types';
import { Columns } from '../../components/Columns';
import { ContentInput } from '../../components/inputs/ContentInput';
import { MeasurementInputs } from './MeasurementInputs';
import { completeMeasurements } from './sizeRows';

export function createSizeRow(size: string): SizeLabelRow {
  return { size, ...completeMeasurements() };
}

/** Edits the form's `rows`, a chart that belongs to no one product. */
export function SizeChartInput(): ReactElement {
  const { fields, append } = useFieldArray<{ rows: SizeLabelRow[] }>({ name: 'rows' });

  return (
    <Stack spacing={1.5}>
      {fields.map(({ id }, index) => (
        <Columns key={id} weights={[1, 1, 1, 1, 1]}>
          <ContentInput
            source={`rows.${index}.size`}
            label="Size"
            maxLength={SizeLabelRowSchema.properties.size.maxLength}
          />
          <MeasurementInputs source={`rows.${index}`} />
        </Columns>
      ))}
      <Button startIcon={<Add />} onClick={() => append(createSizeRow(''))} sx={{ alignSelf: 'start' }}>
        Add size
      </Button>
    </Stack>
  );
}
