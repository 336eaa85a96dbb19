import { Add } from '@mui/icons-material';
import { Button, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { SizeLabelRowSchema } from 'wislet-client/schemas';
import type { SizeLabelRow } from 'wislet-client/types';
import { Columns } from '../../components/Columns';
import { ContentInput } from '../../components/inputs/ContentInput';
import { DecimalInput } from '../../components/inputs/DecimalInput';
import { createSizeRow } from './sizeRows';

const MEASUREMENT_LABELS = { chestCm: 'Chest', waistCm: 'Waist', hipsCm: 'Hips', footCm: 'Foot' };

/** Edits the form's `sizeRows`. */
export function SizeChartInput({ hasEditableSizes }: { hasEditableSizes?: boolean }): ReactElement {
  const { fields, append } = useFieldArray<{ sizeRows: SizeLabelRow[] }>({ name: 'sizeRows' });

  return (
    <Stack spacing={1.5} sx={{ maxWidth: 720 }}>
      {fields.map(({ id, size }, index) => (
        <Columns key={id} weights={[1, 1, 1, 1, 1]}>
          {hasEditableSizes ? (
            <ContentInput
              source={`sizeRows.${index}.size`}
              label="Size"
              maxLength={SizeLabelRowSchema.properties.size.maxLength}
            />
          ) : (
            <Typography sx={{ fontWeight: 'bold', paddingTop: 1 }}>
              <bdi>{size}</bdi>
            </Typography>
          )}
          {Object.entries(MEASUREMENT_LABELS).map(([name, label]) => (
            <DecimalInput
              key={name}
              source={`sizeRows.${index}.${name}`}
              label={label}
              min={1}
              max={SizeLabelRowSchema.properties.chestCm.maximum}
              decimalCount={2}
            />
          ))}
        </Columns>
      ))}
      {hasEditableSizes && (
        <Button startIcon={<Add />} onClick={() => append(createSizeRow(''))} sx={{ alignSelf: 'start' }}>
          Add size
        </Button>
      )}
    </Stack>
  );
}
