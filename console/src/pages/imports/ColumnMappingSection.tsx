import type { ReactNode } from 'react';
import { SelectInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import type { FileColumn } from 'wislet-client/types';
import { RequestError } from '../../api/RequestError';
import { Columns } from '../../components/Columns';
import { ItemLabel } from '../../components/ItemLabel';
import { Section } from '../../components/Section';

const MAPPED_FIELD_NAMES: Record<NonNullable<FileColumn['field']>, string> = {
  name: 'Name',
  price: 'Price',
  nameAr: 'Name in Arabic',
  description: 'Description',
  descriptionAr: 'Description in Arabic',
  compareAtPrice: '“Was” price',
  salePrice: 'Sale price',
  saleStart: 'Sale start date',
  saleEnd: 'Sale end date',
  stock: 'Stock',
  availability: 'In stock (yes or no)',
  published: 'For sale (yes or no)',
  id: 'Row ID',
  sku: 'SKU',
  productCode: 'Product code, shared by its variants',
  category: 'Category',
  brand: 'Brand',
  material: 'Material',
  gender: 'Women, men or kids',
  size: 'Size',
  colour: 'Colour',
  weight: 'Weight with its unit',
  weightKg: 'Weight in kg',
  weightGrams: 'Weight in grams',
  images: 'Image addresses',
};
const FIELD_CHOICES = Object.entries(MAPPED_FIELD_NAMES).map(([id, name]) => ({ id, name }));

/** Returns the request's columnMapping, or throws if the choices cannot be used. */
export function buildColumnMapping(columns: FileColumn[]): string {
  const fields = columns.flatMap(({ field }) => field ?? []);
  const repeatedField = fields.find((field, index) => fields.indexOf(field) !== index);
  if (repeatedField !== undefined) {
    throw new RequestError(`Choose “${MAPPED_FIELD_NAMES[repeatedField]}” for one column only.`);
  }
  if (!fields.includes('name') || !fields.includes('price')) {
    throw new RequestError('Choose the column that holds the name, and the one that holds the price.');
  }
  const entries = Object.keys(MAPPED_FIELD_NAMES).map((field) => [
    field,
    columns.find((column) => column.field === field)?.name ?? '',
  ]);
  return JSON.stringify(Object.fromEntries(entries));
}

/** Edits the form's `columns`. It is hidden until the server has asked about them. */
export function ColumnMappingSection(): ReactNode {
  const columns = useWatch<{ columns: FileColumn[] }, 'columns'>({ name: 'columns' });

  return (
    columns.length > 0 && (
      <Section title="Which column is which?" hint="The store remembers this for its next file">
        {columns.map(({ name, samples }, index) => (
          <Columns key={index}>
            <ItemLabel title={name} details={samples} />
            <SelectInput
              source={`columns.${index}.field`}
              label={`${name} holds`}
              choices={FIELD_CHOICES}
              emptyText="Nothing to import"
              helperText={false}
              sx={{ margin: 0 }}
            />
          </Columns>
        ))}
      </Section>
    )
  );
}
