import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartShoppingAction } from '../../navigation/actions';
import { EmptyState } from '../ui/EmptyState';

export function EmptyCart(): ReactElement {
  const { t } = useTranslation();
  const startShoppingAction = useStartShoppingAction();

  return (
    <EmptyState
      icon="shopping-outline"
      title={t('cart.emptyTitle')}
      message={t('cart.emptyMessage')}
      action={startShoppingAction}
    />
  );
}
