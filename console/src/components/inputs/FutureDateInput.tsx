import type { ReactElement } from 'react';
import { DateInput, required } from 'react-admin';
import { getDateAfter } from '../../domain/dates';

interface FutureDateInputProps {
  source: string;
  label: string;
  isRequired?: boolean;
  helperText?: string;
}

function validateNotPast(date: string | null): string | undefined {
  return date && date < getDateAfter(0) ? 'Choose today or a later day' : undefined;
}

export function FutureDateInput({ isRequired, helperText, ...props }: FutureDateInputProps): ReactElement {
  return (
    <DateInput
      {...props}
      validate={isRequired ? [required(), validateNotPast] : validateNotPast}
      helperText={helperText ?? false}
      slotProps={{ htmlInput: { min: getDateAfter(0) } }}
    />
  );
}
