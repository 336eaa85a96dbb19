import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { convertToLatinDigits } from 'wislet-client/numbers';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/layout';
import { Sheet } from '../../../components/ui/Sheet';
import { FieldFrame, TextField } from '../../../components/ui/TextField';
import { useSheet } from '../../../components/ui/useSheet';
import type { DraftOptionName } from '../../../domain/productDraft';
import { useFormatters } from '../../../i18n/useFormatters';
import { findSwatchName, swatches } from '../../../theme/swatches';

const MAX_VALUE_LENGTH = 40;
// 15 sizes in 15 colours stay within the server's limit on a seller's variants.
const MAX_VALUE_COUNT = 15;

interface OptionFieldProps {
  name: DraftOptionName;
  values: string[];
  suggestions: string[];
  onToggle: (value: string) => void;
}

/** A product's sizes or colours. A sheet offers the usual ones, and a field for any other. */
export function OptionField({ name, values, suggestions, onToggle }: OptionFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatOptionValue } = useFormatters();
  const sheet = useSheet();
  const [text, setText] = useState('');
  const choices = [...new Set([...suggestions, ...values])];
  const isFull = values.length >= MAX_VALUE_COUNT;

  function addTypedValue(): void {
    const typedValue = convertToLatinDigits(text.trim());
    const isTyped = (spelling: string): boolean => spelling.toLowerCase() === typedValue.toLowerCase();
    const value =
      choices.find((choice) => isTyped(choice) || isTyped(formatOptionValue(name, choice))) ?? typedValue;
    if (value !== '' && !values.includes(value) && !isFull) {
      onToggle(value);
    }
    setText('');
  }

  function finishChoosing(): void {
    addTypedValue();
    sheet.closeSheet();
  }

  function renderChip(value: string): ReactElement {
    const swatchName = name === 'colour' ? findSwatchName(value) : undefined;
    const isSelected = values.includes(value);
    return (
      <Chip
        key={value}
        label={formatOptionValue(name, value)}
        dotColor={swatchName && swatches[swatchName]}
        isSelected={isSelected}
        disabled={isFull && !isSelected}
        onPress={sheet.state === 'open' ? () => onToggle(value) : sheet.openSheet}
      />
    );
  }

  return (
    <FieldFrame label={t(`seller.form.${name}.label`)}>
      <Row gap="sm" isWrapping>
        {values.map(renderChip)}
        <Chip icon="plus" label={t(`seller.form.${name}.choose`)} onPress={sheet.openSheet} />
      </Row>
      <Sheet
        controller={sheet}
        title={t(`seller.form.${name}.choose`)}
        footer={<Button label={t('common.done')} onPress={finishChoosing} />}
      >
        <Row gap="sm" isWrapping>
          {choices.map(renderChip)}
        </Row>
        {!isFull && (
          <TextField
            label={t(`seller.form.${name}.other`)}
            value={text}
            onChangeText={setText}
            onSubmitEditing={addTypedValue}
            maxLength={MAX_VALUE_LENGTH}
            end={
              <IconButton
                icon="plus"
                shape="small"
                label={t('seller.form.addValue')}
                onPress={addTypedValue}
              />
            }
          />
        )}
      </Sheet>
    </FieldFrame>
  );
}
