import { Box, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useCategoriesQuery } from '../../api/queries';
import { Columns } from '../../components/Columns';
import { Section } from '../../components/Section';
import { MeasurementInputs } from './MeasurementInputs';
import type { ProductValues } from './productValues';
import { hasMeasurement, listSizeRows } from './sizeRows';

/** Has a row for each size in the form, saved or not. It shows for a category with Find my size, or if it has values. */
export function SizeChartSection(): ReactNode {
  const { control } = useFormContext<ProductValues>();
  const { categoryId, sizeRows, hasValues } = useWatch({
    control,
    compute: (values: ProductValues) => ({
      categoryId: values.categoryId,
      sizeRows: listSizeRows(values),
      hasValues: values.variants.some(({ measurements }) => hasMeasurement(measurements)),
    }),
  });
  const category = useCategoriesQuery().data?.find(({ id }) => id === categoryId);

  return (
    (category?.sizeSupported || hasValues) && (
      <Section
        title="Size chart"
        hint="The body measurements, in cm, that each size fits. Find my size needs two of them."
      >
        <Stack spacing={1.5} sx={{ maxWidth: 720 }}>
          {sizeRows.map(({ size, variantIndex }) => (
            <Box key={`${variantIndex} ${size}`} role="group" aria-label={`Measurements of ${size}`}>
              <Columns weights={[1, 1, 1, 1, 1]}>
                <Typography sx={{ fontWeight: 'bold', paddingTop: 1, overflowWrap: 'anywhere' }}>
                  <bdi>{size}</bdi>
                </Typography>
                <MeasurementInputs source={`variants.${variantIndex}.measurements`} />
              </Columns>
            </Box>
          ))}
        </Stack>
      </Section>
    )
  );
}
