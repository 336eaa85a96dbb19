import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import type { ProductSummary } from 'wislet-client/types';
import { useFormatters } from '../../i18n/useFormatters';
import { useLocale } from '../../i18n/useLocale';
import type { TextVariant } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/layout';

export type TitledProduct = Pick<ProductSummary, 'title' | 'labelAr'>;

interface ProductNames {
  title: string;
  /** null unless the interface is in Arabic. */
  label: string | null;
  /** The label and the title on one line, for a screen reader or a dialog. */
  fullName: string;
}

interface ProductTitleProps extends Pick<TextProps, 'numberOfLines' | 'role' | 'selectable'> {
  product: TitledProduct;
  variant: TextVariant;
}

export function useProductNames(): (product: TitledProduct) => ProductNames {
  const locale = useLocale();
  const { localizeText, joinFacts } = useFormatters();

  return (product) => {
    const title = localizeText(product.title);
    const label = locale === 'ar' ? product.labelAr : null;
    return { title, label, fullName: label === null ? title : joinFacts([label, title]) };
  };
}

/** A product's title, under its Arabic label if it has one. The label takes one of numberOfLines. */
export function ProductTitle({ product, ...textProps }: ProductTitleProps): ReactElement {
  const getProductNames = useProductNames();
  const { title, label } = getProductNames(product);
  const { variant, numberOfLines, selectable } = textProps;

  if (label === null) {
    return <AppText {...textProps}>{title}</AppText>;
  }
  // Each script has a Text of its own, so that neither reorders the other's digits and punctuation.
  return (
    <Column gap="none">
      <AppText {...textProps} numberOfLines={numberOfLines && 1}>
        {label}
      </AppText>
      <AppText
        variant={variant === 'heading' ? 'body' : 'caption'}
        numberOfLines={numberOfLines && numberOfLines - 1}
        selectable={selectable}
      >
        {title}
      </AppText>
    </Column>
  );
}
