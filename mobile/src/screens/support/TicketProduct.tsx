import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductSummary } from 'wislet-client/types';
import { useProductNames } from '../../components/product/ProductTitle';
import { Thumbnail } from '../../components/product/Thumbnail';
import { Card } from '../../components/ui/layout';
import { LinkRow } from '../../components/ui/ListRow';
import { useOpenProduct } from '../../navigation/actions';

export function TicketProduct({ product }: { product: ProductSummary }): ReactElement {
  const { t } = useTranslation();
  const getProductNames = useProductNames();
  const openProduct = useOpenProduct();

  return (
    <Card>
      <LinkRow
        start={<Thumbnail url={product.imageUrl} />}
        title={getProductNames(product).fullName}
        subtitle={product.active ? product.store.name : t('product.unavailable')}
        onPress={() => openProduct(product)}
      />
    </Card>
  );
}
