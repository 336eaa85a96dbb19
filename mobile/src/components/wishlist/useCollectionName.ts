import { useTranslation } from 'react-i18next';
import type { WishlistCollection } from '../../api/generated/types.gen';

/** The default collection's name is translated; the shopper named the others. */
export function useCollectionName(): (collection: WishlistCollection) => string {
  const { t } = useTranslation();
  return (collection) => (collection.isDefault ? t('wishlist.defaultCollection') : collection.name);
}
