import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product, Variant, VariantOptions } from 'wislet-client/types';
import { AppText } from '../../components/ui/AppText';
import { Chip } from '../../components/ui/Chip';
import { Column, Row } from '../../components/ui/layout';
import { isSelectionInStock, listOptionGroups } from '../../domain/variants';
import { useFormatters } from '../../i18n/useFormatters';
import { findSwatchName, swatches } from '../../theme/swatches';
import { FindMySize } from './size/FindMySize';

interface VariantSelectorsProps {
  product: Product;
  selection: VariantOptions;
  selectedVariant: Variant | undefined;
  /** The option that the shopper must still choose before adding to the cart. */
  missingOptionName: string | undefined;
  onSelect: (options: VariantOptions) => void;
}

function findDotColor(optionName: string, value: string): string | undefined {
  const swatchName = optionName === 'colour' ? findSwatchName(value) : undefined;
  return swatchName && swatches[swatchName];
}

export function VariantSelectors({
  product,
  selection,
  selectedVariant,
  missingOptionName,
  onSelect,
}: VariantSelectorsProps): ReactElement {
  const { t } = useTranslation();
  const { formatOptionValue } = useFormatters();
  const optionLabels = new Map(Object.entries(t('product.optionNames', { returnObjects: true })));
  const groups = listOptionGroups(product.variants);
  const sizeFinder = product.sizeSupported && product.sizeChart !== null && (
    <FindMySize product={product} onSelect={onSelect} />
  );

  return (
    <>
      {groups.map(({ name, values }) => {
        const label = optionLabels.get(name) ?? name.charAt(0).toUpperCase() + name.slice(1);
        const selectedValue =
          values.length === 1 ? values[0] : (selection[name] ?? selectedVariant?.options[name]);
        const isMissing = name === missingOptionName;
        return (
          <Column key={name} gap="sm">
            <Row>
              <AppText
                variant="bodyStrong"
                color={isMissing ? 'accent' : 'text'}
                aria-live="polite"
                isFlexible
              >
                {isMissing ? t('product.chooseOption', { option: label.toLowerCase() }) : label}
              </AppText>
              {name === 'size' && sizeFinder}
            </Row>
            <Row gap="sm" isWrapping>
              {values.map((value) => {
                const isSoldOut = !isSelectionInStock(product.variants, { ...selection, [name]: value });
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
