import { Add, DeleteOutline } from '@mui/icons-material';
import { Box, Button, IconButton, Pagination, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { BooleanInput } from 'react-admin';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { VariantInputSchema } from 'wislet-client/schemas';
import { ContentInput } from '../../components/inputs/ContentInput';
import { DecimalInput } from '../../components/inputs/DecimalInput';
import { Section } from '../../components/Section';
import { NEW_VARIANT_VALUES, type ProductValues } from './productValues';
import { listSizeRows } from './sizeRows';
import { useVariantPage, VARIANT_PAGE_SIZE } from './useVariantPage';
import { NUMBER_RULES } from './variantRules';

const FIELD_SCHEMAS = VariantInputSchema.properties;
const MAX_OPTION_LENGTH = FIELD_SCHEMAS.options.additionalProperties.maxLength;

interface VariantRowProps {
  index: number;
  optionNames: string[];
  /** Only a variant that is not yet saved can be removed. */
  onRemove?: () => void;
}

function VariantRow({ index, optionNames, onRemove }: VariantRowProps): ReactElement {
  const source = `variants.${index}`;
  const gridTemplateColumns = `${'minmax(96px, 1fr) '.repeat(optionNames.length)} repeat(4, 104px) minmax(140px, 1.6fr) 116px`;

  return (
    <Box
      role="group"
      aria-label={`Variant ${index + 1}`}
      sx={{ display: 'grid', gap: 1, gridTemplateColumns, alignItems: 'start' }}
    >
      {optionNames.map((name, optionIndex) => (
        <ContentInput
          key={optionIndex}
          source={`${source}.optionValues.${optionIndex}`}
          label={name || `Option ${optionIndex + 1}`}
          maxLength={MAX_OPTION_LENGTH}
        />
      ))}
      <DecimalInput source={`${source}.priceUsd`} label="Price ($)" {...NUMBER_RULES.priceUsd} isMoney />
      <DecimalInput
        source={`${source}.compareAtPriceUsd`}
        label="Was ($)"
        {...NUMBER_RULES.compareAtPriceUsd}
        isMoney
      />
      <DecimalInput source={`${source}.stock`} label="Stock" {...NUMBER_RULES.stock} />
      <DecimalInput source={`${source}.weightGrams`} label="Weight (g)" {...NUMBER_RULES.weightGrams} />
      <ContentInput source={`${source}.sku`} label="SKU" maxLength={FIELD_SCHEMAS.sku.maxLength} />
      <Box sx={{ paddingInlineStart: 1, whiteSpace: 'nowrap' }}>
        {onRemove ? (
          <IconButton aria-label="Remove the variant" onClick={onRemove}>
            <DeleteOutline />
          </IconButton>
        ) : (
          <BooleanInput source={`${source}.active`} label="Active" helperText={false} />
        )}
      </Box>
    </Box>
  );
}

export function VariantsSection(): ReactElement {
  const { control, getValues, setValue } = useFormContext<ProductValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'variants' });
  const optionNames = useWatch({ control, name: 'optionNames' });
  const { page, pageCount, setPage } = useVariantPage(fields.length);

  function addVariant(): void {
    const { priceUsd, weightGrams } = getValues('variants').at(-1) ?? NEW_VARIANT_VALUES;
    append({ ...NEW_VARIANT_VALUES, priceUsd, weightGrams });
    setPage(pageCount + 1);
  }

  /** If the variant holds a size chart row, another variant of its size takes the row over. */
  function removeVariant(index: number): void {
    const removedRow = listSizeRows(getValues()).find(({ variantIndex }) => variantIndex === index);
    const measurements = getValues(`variants.${index}.measurements`);
    remove(index);
    const row = listSizeRows(getValues()).find(({ size }) => size === removedRow?.size);
    if (row !== undefined) {
      setValue(`variants.${row.variantIndex}.measurements`, measurements, { shouldDirty: true });
    }
  }

  return (
    <Section
      title="Variants and stock"
      hint="Was is a higher, earlier price, shown struck through. A blank weight counts as 500 g."
    >
      <Stack
        direction="row"
        spacing={1}
        sx={{
          flexWrap: 'wrap',
          paddingBottom: 2,
          borderBottom: 1,
          borderColor: 'divider',
          '& > div': { width: 160 },
        }}
      >
        {optionNames.map((_, index) => (
          <ContentInput
            key={index}
            source={`optionNames.${index}`}
            label={`Option ${index + 1} name`}
            maxLength={MAX_OPTION_LENGTH}
          />
        ))}
        <Button
          size="small"
          startIcon={<Add />}
          onClick={() => setValue('optionNames', [...optionNames, ''])}
        >
          Add option
        </Button>
      </Stack>
      <Stack
        spacing={2}
        sx={{ overflowX: 'auto', paddingTop: 1, '& .MuiFormHelperText-root': { marginInline: 0.5 } }}
      >
        {[...fields.entries()]
          .slice((page - 1) * VARIANT_PAGE_SIZE, page * VARIANT_PAGE_SIZE)
          .map(([index, { id, variantId }]) => (
            <VariantRow
              key={id}
              index={index}
              optionNames={optionNames}
              onRemove={variantId === null && fields.length > 1 ? () => removeVariant(index) : undefined}
            />
          ))}
      </Stack>
      <Stack direction="row" sx={{ justifyContent: 'space-between' }}>
        <Button size="small" startIcon={<Add />} onClick={addVariant}>
          Add variant
        </Button>
        {pageCount > 1 && (
          <Pagination count={pageCount} page={page} onChange={(_event, value) => setPage(value)} />
        )}
      </Stack>
    </Section>
  );
}
