import { useTranslation } from 'react-i18next';
import type { WishlistCollection } from 'wislet-client/types';

/** The default collection's name is translated; the shopper named the others. */
export function useCollectionName(): (collection: WishlistCollection) => string {
  const { t } = useTranslation();
  return (collection) => (collection.isDefault ? t('wishlist.defaultCollection') : collection.name);
}
