import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from 'wislet-client/types';
import { CartButton } from '../../components/CartButton';
import { IconButton } from '../../components/ui/IconButton';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useServices } from '../../context/ServicesContext';
import { useFormatters } from '../../i18n/useFormatters';

export function ProductHeader({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const { apiUrl, sharer } = useServices();
  const { localizeText } = useFormatters();
  const shareMessage = `${localizeText(product.title)}\n${apiUrl}/share/products/${product.id}`;

  return (
    <ScreenHeader>
      <IconButton
        icon="share-variant-outline"
        tone="surface"
        label={t('common.share')}
        onPress={() => void sharer.shareText(shareMessage)}
      />
      <CartButton />
    </ScreenHeader>
  );
}
