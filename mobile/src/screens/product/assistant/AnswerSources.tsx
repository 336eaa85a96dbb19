import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductAttribute } from 'wislet-client/types';
import { Badge } from '../../../components/ui/Badge';
import { Row } from '../../../components/ui/layout';
import { useFormatters } from '../../../i18n/useFormatters';

/** sources are field paths, such as `stock` or `attributes.2`. */
export function AnswerSources({
  sources,
  attributes,
}: {
  sources: string[];
  attributes: ProductAttribute[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const fieldLabels = new Map(Object.entries(t('assistant.fields', { returnObjects: true })));

  function describeSource(source: string): string {
    const [field = '', index] = source.split('.');
    const attribute = field === 'attributes' ? attributes[Number(index)] : undefined;
    return attribute ? localizeText(attribute.name) : (fieldLabels.get(field) ?? t('product.details'));
  }

  return sources.length === 0 ? null : (
    <Row gap="xs" isWrapping>
      {sources.map((source) => (
        <Badge
          key={source}
          icon="text-box-outline"
          label={t('assistant.source', { field: describeSource(source) })}
        />
      ))}
    </Row>
  );
}
