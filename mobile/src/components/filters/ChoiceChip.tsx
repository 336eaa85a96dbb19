import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { useSheet } from '../ui/useSheet';

interface ChoiceChipProps<Value> {
  label: string;
  sheetTitle: string;
  options: { value: Value; label: string }[];
  isSelected: boolean;
  onChange: (value: Value | undefined) => void;
}

/** A chip that opens a sheet of short options. Once one is chosen, pressing the chip removes it. */
export function ChoiceChip<Value extends string>(props: ChoiceChipProps<Value>): ReactElement {
  const { label, sheetTitle, options, isSelected, onChange } = props;
  const { t } = useTranslation();
  const sheet = useSheet();

  return (
    <>
      <Chip
        label={label}
        isSelected={isSelected}
        endIcon={isSelected ? 'close' : 'chevron-down'}
        accessibilityHint={isSelected ? t('filters.remove') : undefined}
        onPress={isSelected ? () => onChange(undefined) : sheet.openSheet}
      />
      <Sheet controller={sheet} title={sheetTitle}>
        <Row gap="sm" isWrapping>
          {options.map((option) => (
            <Chip
              key={option.value}
              label={option.label}
              onPress={() => {
                onChange(option.value);
                sheet.closeSheet();
              }}
            />
          ))}
        </Row>
      </Sheet>
    </>
  );
}
