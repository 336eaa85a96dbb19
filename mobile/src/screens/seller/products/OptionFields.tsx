import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import {
  CLOTHING_SIZES,
  listDraftOptionValues,
  toggleOptionValue,
  type DraftOptionName,
  type ProductDraft,
} from '../../../domain/productDraft';
import { swatches } from '../../../theme/swatches';
import { OptionField } from './OptionField';

const SHOE_SIZES = ['36', '37', '38', '39', '40', '41', '42', '43', '44', '45'];
const COLOURS = Object.keys(swatches).map((name) => name.charAt(0).toUpperCase() + name.slice(1));

export function OptionFields({ form }: { form: UseFormReturn<ProductDraft> }): ReactElement {
  const { control, getValues, setValue, clearErrors } = form;
  const categoryId = useWatch({ control, name: 'categoryId' });
  const valuesByName = useWatch({
    control,
    name: 'variants',
    compute: (variants) => ({
      size: listDraftOptionValues(variants, 'size'),
      colour: listDraftOptionValues(variants, 'colour'),
    }),
  });

  function renderField(name: DraftOptionName, suggestions: string[]): ReactElement {
    return (
      <OptionField
        name={name}
        values={valuesByName[name]}
        suggestions={suggestions}
        onToggle={(value) => {
          clearErrors('variants');
          setValue('variants', toggleOptionValue(getValues('variants'), name, value));
        }}
      />
    );
  }

  return (
    <>
      {renderField('size', categoryId === 'shoes' ? SHOE_SIZES : CLOTHING_SIZES)}
      {renderField('colour', COLOURS)}
    </>
  );
}
