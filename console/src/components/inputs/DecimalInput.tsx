import { InputAdornment, TextField } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { InputHelperText, useInput } from 'react-admin';
import { formatNumber } from 'wislet-client/numbers';
import { parseDecimal } from 'wislet-client/numbers';

/** A string value is input that parseDecimal refused. */
type FieldValue = number | string | null | undefined;

interface NumberRules {
  min?: number;
  max: number;
  decimalCount?: number;
  isRequired?: boolean;
}

interface DecimalInputProps extends NumberRules {
  source: string;
  label: string;
  unit?: string;
  /** Pads the shown number to decimalCount places. */
  isMoney?: boolean;
  helperText?: string;
}

function validateNumber(
  value: FieldValue,
  { min = 0, max, decimalCount = 0, isRequired }: NumberRules,
): string | undefined {
  if (typeof value !== 'number') {
    return value || isRequired ? 'Enter a number' : undefined;
  }
  if (value !== Number(value.toFixed(decimalCount))) {
    return decimalCount === 0 ? 'Enter a whole number' : `At most ${decimalCount} decimal places`;
  }
  if (value < min) {
    return `At least ${min}`;
  }
  return value > max ? `At most ${formatNumber(max)}` : undefined;
}

function formatValue(value: FieldValue, minimumFractionDigits = 0): FieldValue {
  return typeof value === 'number'
    ? value.toLocaleString('en-US', { minimumFractionDigits, maximumFractionDigits: 20 })
    : value;
}

/** Accepts Arabic-Indic digits and commas, and shows the number that it read once it loses focus. */
export function DecimalInput({
  source,
  label,
  unit,
  isMoney,
  helperText,
  ...rules
}: DecimalInputProps): ReactElement {
  const [typedText, setTypedText] = useState<string>();
  const {
    id,
    field: { ref, ...field },
    fieldState,
  } = useInput({
    source,
    parse: (text: string) => (text.trim() === '' ? null : (parseDecimal(text) ?? text)),
    validate: (value: FieldValue) => validateNumber(value, rules),
  });

  return (
    <TextField
      id={id}
      inputRef={ref}
      label={label}
      value={typedText ?? formatValue(field.value as FieldValue, isMoney ? rules.decimalCount : 0)}
      onChange={({ target }) => {
        setTypedText(target.value);
        field.onChange(target.value);
      }}
      onBlur={() => {
        setTypedText(undefined);
        field.onBlur();
      }}
      required={rules.isRequired}
      error={fieldState.invalid}
      helperText={fieldState.error ? <InputHelperText error={fieldState.error.message} /> : helperText}
      slotProps={{
        htmlInput: { inputMode: rules.decimalCount ? 'decimal' : 'numeric', autoComplete: 'off' },
        input: { endAdornment: unit && <InputAdornment position="end">{unit}</InputAdornment> },
      }}
    />
  );
}
