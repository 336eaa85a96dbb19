import { Add, DeleteOutline } from '@mui/icons-material';
import { Box, Button, IconButton } from '@mui/material';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { ProductInputSchema } from 'wislet-client/schemas';
import { Columns } from '../../components/Columns';
import { LocalizedInput } from '../../components/inputs/LocalizedInput';
import { Section } from '../../components/Section';
import type { ProductValues } from './productValues';

const FIELD_SCHEMAS = ProductInputSchema.properties.attributes.items.properties;
const NEW_ATTRIBUTE = { name: { ar: '', en: '' }, value: { ar: '', en: '' } };

export function AttributesSection(): ReactElement {
  const { fields, append, remove } = useFieldArray<ProductValues, 'attributes'>({ name: 'attributes' });

  return (
    <Section
      title="Attributes"
      hint="Facts such as material or warranty. Search and the assistant use them."
      action={
        <Button size="small" startIcon={<Add />} onClick={() => append(NEW_ATTRIBUTE)}>
          Add attribute
        </Button>
      }
    >
      {fields.map(({ id }, index) => (
        <Box key={id} sx={{ display: 'grid', gap: 1, gridTemplateColumns: '1fr auto', alignItems: 'start' }}>
          <Columns weights={[2, 3]}>
            <LocalizedInput
              source={`attributes.${index}.name`}
              label="Name"
              maxLength={FIELD_SCHEMAS.name.properties.en.maxLength}
              needsOneLanguage
            />
            <LocalizedInput
              source={`attributes.${index}.value`}
              label="Value"
              maxLength={FIELD_SCHEMAS.value.properties.en.maxLength}
              needsOneLanguage
            />
          </Columns>
          <IconButton aria-label="Remove the attribute" onClick={() => remove(index)}>
            <DeleteOutline />
          </IconButton>
        </Box>
      ))}
    </Section>
  );
}
