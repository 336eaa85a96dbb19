import { Add, DeleteOutline } from '@mui/icons-material';
import { Box, Button, IconButton } from '@mui/material';
import { use, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { ProductInputSchema } from 'wislet-client/schemas';
import type { ProductAttribute } from 'wislet-client/types';
import { Columns } from '../../components/Columns';
import { ConflictField } from '../../components/forms/ConflictField';
import { ConflictsContext } from '../../components/forms/conflicts';
import { LocalizedInput } from '../../components/inputs/LocalizedInput';
import { Section } from '../../components/Section';
import type { ProductValues } from './productValues';

const FIELD_SCHEMAS = ProductInputSchema.properties.attributes.items.properties;
const NEW_ATTRIBUTE = { name: { ar: '', en: '' }, value: { ar: '', en: '' } };

function renderAttributes(attributes: ProductAttribute[]): ReactElement[] {
  return attributes.map(({ name, value }, index) => (
    <Box
      key={index}
      component="span"
      dir="ltr"
      sx={{ display: 'flex', gap: 2, justifyContent: 'space-between' }}
    >
      <span>{[name.en, value.en].filter(Boolean).join(': ')}</span>
      <span dir="rtl">{[name.ar, value.ar].filter(Boolean).join(': ')}</span>
    </Box>
  ));
}

export function AttributesSection(): ReactElement {
  const { fields, append, remove } = useFieldArray<ProductValues, 'attributes'>({ name: 'attributes' });
  const formConflicts = use(ConflictsContext);

  function removeAttribute(index: number): void {
    // A conflict names its attribute by index. The next submit reports it again, at the new one.
    formConflicts?.setConflicts(
      formConflicts.conflicts.filter(({ path }) => !path.startsWith('attributes.')),
    );
    remove(index);
  }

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
          <IconButton aria-label="Remove the attribute" onClick={() => removeAttribute(index)}>
            <DeleteOutline />
          </IconButton>
        </Box>
      ))}
      <ConflictField source="attributes" renderValue={renderAttributes} />
    </Section>
  );
}
