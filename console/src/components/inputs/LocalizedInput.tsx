import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { Columns } from '../Columns';
import { ContentInput, type ContentInputProps } from './ContentInput';

interface LocalizedInputProps extends ContentInputProps {
  /** isRequired, in contrast, asks for both languages. */
  needsOneLanguage?: boolean;
}

export function LocalizedInput({
  source,
  label,
  needsOneLanguage,
  ...props
}: LocalizedInputProps): ReactElement {
  const { getValues } = useFormContext();

  function validateLanguages(englishText: string): string | undefined {
    return needsOneLanguage && !englishText && !getValues(`${source}.ar`)
      ? 'Fill in English or Arabic'
      : undefined;
  }

  return (
    <Columns>
      <ContentInput
        {...props}
        source={`${source}.en`}
        label={`${label} in English`}
        validate={validateLanguages}
      />
      <ContentInput {...props} source={`${source}.ar`} label={`${label} in Arabic`} direction="rtl" />
    </Columns>
  );
}
