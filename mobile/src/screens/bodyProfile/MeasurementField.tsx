import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BodyProfileInput } from 'wislet-client/types';
import { AppText } from '../../components/ui/AppText';
import { TextField } from '../../components/ui/TextField';
import { getPlausibleRange, isPlausibleValue, type BodyFieldName } from '../../domain/bodyProfile';
import { convertFromMetric, parseMetricValue, type Unit } from '../../domain/units';

const REQUIRED_FIELD_NAMES: BodyFieldName[] = ['heightCm', 'weightKg'];

interface MeasurementFieldProps {
  control: Control<BodyProfileInput>;
  name: BodyFieldName;
  unit: Unit;
}

/** The form holds the metric value, which only typing changes, so switching units never accumulates rounding. */
export function MeasurementField({ control, name, unit }: MeasurementFieldProps): ReactElement {
  const { t } = useTranslation();
  const [typedInput, setTypedInput] = useState<{ text: string; unit: Unit }>();

  function validateValue(metricValue: number | null | undefined): string | undefined {
    if (metricValue === null || metricValue === undefined) {
      return REQUIRED_FIELD_NAMES.includes(name) ? t('validation.required') : undefined;
    }
    return isPlausibleValue(name, metricValue)
      ? undefined
      : t('validation.range', getPlausibleRange(name, unit));
  }

  const { field, fieldState } = useController({ control, name, rules: { validate: validateValue } });
  const { ref, value, onChange, onBlur } = field;
  const convertedText = value ? String(convertFromMetric(value, unit)) : '';

  return (
    <TextField
      ref={ref}
      label={t(`measurements.${name}`)}
      value={typedInput?.unit === unit ? typedInput.text : convertedText}
      onChangeText={(text) => {
        setTypedInput({ text, unit });
        // NaN fails validation, so text that is not a number is reported instead of dropped.
        onChange(text.trim() === '' ? null : (parseMetricValue(text, unit) ?? NaN));
      }}
      onBlur={onBlur}
      // validateValue's stored message would keep the range of the unit in which it was validated.
      errorMessage={fieldState.error?.type === 'validate' ? validateValue(value) : fieldState.error?.message}
      placeholder={REQUIRED_FIELD_NAMES.includes(name) ? undefined : t('common.optional')}
      keyboardType="decimal-pad"
      maxLength={6}
      end={<AppText color="textMuted">{t(`units.${unit}`)}</AppText>}
    />
  );
}
