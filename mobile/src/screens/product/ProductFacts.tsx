import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from 'wislet-client/types';
import { FactRow } from '../../components/ui/FactRow';
import { Card, Column } from '../../components/ui/layout';
import { Paragraph } from '../../components/ui/Paragraph';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useFormatters } from '../../i18n/useFormatters';

export function ProductFacts({ product }: { product: Product }): ReactElement | null {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const description = localizeText(product.description);

  return description === '' && product.attributes.length === 0 ? null : (
    <Column gap="sm">
      <SectionHeader title={t('product.details')} />
      {description !== '' && <Paragraph text={description} />}
      {product.attributes.length > 0 && (
        <Card gap="sm">
          {product.attributes.map(({ name, value }, index) => (
            <FactRow key={index} label={localizeText(name)} value={localizeText(value)} />
          ))}
        </Card>
      )}
    </Column>
  );
}
