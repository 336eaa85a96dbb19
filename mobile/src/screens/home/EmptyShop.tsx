import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { useRequestAction } from '../requests/useRequestAction';

/** Nothing is for sale, so it offers the one thing that a shopper can still do. */
export function EmptyShop(): ReactElement {
  const { t } = useTranslation();
  const requestAction = useRequestAction({});

  return (
    <EmptyState
      icon="storefront-outline"
      title={t('home.emptyTitle')}
      message={t('home.emptyMessage')}
      action={requestAction}
    />
  );
}
