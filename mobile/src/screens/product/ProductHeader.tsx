import type { ReactElement } from 'react';
import type { Product } from 'wislet-client/types';
import { CartButton } from '../../components/CartButton';
import { ShareButton } from '../../components/ShareButton';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useFormatters } from '../../i18n/useFormatters';

export function ProductHeader({ product }: { product: Product }): ReactElement {
  const { localizeText } = useFormatters();

  return (
    <ScreenHeader>
      <ShareButton title={localizeText(product.title)} path={`products/${product.id}`} />
      <CartButton />
    </ScreenHeader>
  );
}
