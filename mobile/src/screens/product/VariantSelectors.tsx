import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product, VariantOptions } from 'wislet-client/types';
import { AppText } from '../../components/ui/AppText';
import { Chip } from '../../components/ui/Chip';
import { Column, Row } from '../../components/ui/layout';
import { Notice } from '../../components/ui/Notice';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { isSelectionInStock, listOptionGroups, type VariantSelection } from '../../domain/variants';
import { useFormatters } from '../../i18n/useFormatters';
import { findSwatchName, swatches } from '../../theme/swatches';
import { FindMySize } from './size/FindMySize';

interface VariantSelectorsProps {
  product: Product;
  selection: VariantSelection;
  /** Marks the missing option, after a tap on Add to cart. */
  isSelectionRequired: boolean;
  onSelect: (options: VariantOptions) => void;
}

function findDotColor(optionName: string, value: string): string | undefined {
  const swatchName = optionName === 'colour' ? findSwatchName(value) : undefined;
  return swatchName && swatches[swatchName];
}

export function VariantSelectors({
  product,
  selection,
  isSelectionRequired,
  onSelect,
}: VariantSelectorsProps): ReactElement {
  const { t } = useTranslation();
  const { formatOptionValue, listOptionValues } = useFormatters();
  const optionLabels = new Map(Object.entries(t('product.optionNames', { returnObjects: true })));
  const { options, droppedOptions, missingOptionName } = selection;
  const chosenValues = listOptionValues(options).join(t('common.listSeparator'));
  const groups = listOptionGroups(product.variants);
  const sizeFinder = product.sizeSupported && product.sizeChart !== null && (
    <FindMySize product={product} colour={options.colour} onSelect={onSelect} />
  );
  const getOptionLabel = (name: string): string =>
    optionLabels.get(name) ?? name.charAt(0).toUpperCase() + name.slice(1);
  const missingOptionPrompt =
    missingOptionName &&
    t('product.chooseOption', { option: getOptionLabel(missingOptionName).toLowerCase() });
  useAnnouncement(isSelectionRequired ? missingOptionPrompt : undefined);

  return (
    <>
      {groups.map(({ name, values }) => {
        const label = getOptionLabel(name);
        const droppedValue = droppedOptions[name];
        const selectedValue = values.length === 1 && droppedValue === undefined ? values[0] : options[name];
        const isMissing = isSelectionRequired && name === missingOptionName;
        return (
          <Column key={name} gap="sm">
            <Row>
              <AppText variant="bodyStrong" color={isMissing ? 'accent' : 'text'} isFlexible>
                {isMissing ? missingOptionPrompt : label}
              </AppText>
              {name === 'size' && sizeFinder}
            </Row>
            {droppedValue !== undefined && (
              <Notice
                message={t(chosenValues === '' ? 'product.optionWithdrawn' : 'product.optionDropped', {
                  value: formatOptionValue(name, droppedValue),
                  chosenValues,
                })}
              />
            )}
            <Row gap="sm" isWrapping>
              {values.map((value) => {
                const isSoldOut = !isSelectionInStock(product.variants, { ...options, [name]: value });
                return (
                  <Chip
                    key={value}
                    label={formatOptionValue(name, value)}
                    dotColor={findDotColor(name, value)}
                    isSelected={value === selectedValue}
                    isStruckThrough={isSoldOut}
                    accessibilityHint={isSoldOut ? t('product.outOfStock') : undefined}
                    onPress={() => onSelect({ [name]: value })}
                  />
                );
              })}
            </Row>
          </Column>
        );
      })}
      {!groups.some(({ name }) => name === 'size') && sizeFinder}
    </>
  );
}
