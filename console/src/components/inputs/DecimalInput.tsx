import { InputAdornment, TextField } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { InputHelperText, useInput } from 'react-admin';
import { parseDecimal } from 'wislet-client/numbers';
import { validateNumber, type NumberFieldValue, type NumberRules } from '../../domain/numberRules';
import { ConflictField } from '../forms/ConflictField';

interface DecimalInputProps extends NumberRules {
  source: string;
  label: string;
  unit?: string;
  /** Pads the shown number to decimalCount places. */
  isMoney?: boolean;
  helperText?: string;
}

function formatValue(value: NumberFieldValue, minimumFractionDigits = 0): NumberFieldValue {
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
    validate: (value: NumberFieldValue) => validateNumber(value, rules),
  });
  const renderValue = (value: NumberFieldValue): NumberFieldValue =>
    formatValue(value, isMoney ? rules.decimalCount : 0);

  return (
    <ConflictField source={source} renderValue={renderValue}>
      <TextField
        id={id}
        inputRef={ref}
        label={label}
        value={typedText ?? renderValue(field.value as NumberFieldValue)}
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
    </ConflictField>
  );
}
