import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WishlistCollection } from 'wislet-client/types';
import { useFeedback } from '../../context/FeedbackContext';
import { useMoveItemMutation, useWishlistQuery } from '../../queries/wishlist';
import { Thumbnail } from '../product/Thumbnail';
import { Button } from '../ui/Button';
import { Card } from '../ui/layout';
import { LinkRow } from '../ui/ListRow';
import { QueryBoundary } from '../ui/QueryBoundary';
import { CardListSkeleton } from '../ui/Skeleton';
import { CollectionNameForm } from './CollectionNameForm';
import { useCollectionName } from './useCollectionName';

interface CollectionPickerProps {
  productId: string;
  currentCollectionId?: string;
  onMoved: () => void;
}

/** A sheet's content that moves a product to an existing or a new collection. */
export function CollectionPicker({
  productId,
  currentCollectionId,
  onMoved,
}: CollectionPickerProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const getCollectionName = useCollectionName();
  const wishlistQuery = useWishlistQuery();
  const { mutate: moveItem } = useMoveItemMutation();
  const [isCreating, setIsCreating] = useState(false);

  function moveToCollection(collection: WishlistCollection): void {
    moveItem(
      { productId, collectionId: collection.id },
      {
        onSuccess: () => {
          showToast({ message: t('wishlist.savedTo', { name: getCollectionName(collection) }) });
          onMoved();
        },
      },
    );
  }

  if (isCreating) {
    return <CollectionNameForm onSaved={moveToCollection} />;
  }
  return (
    <>
      <QueryBoundary query={wishlistQuery} skeleton={<CardListSkeleton cardCount={2} />}>
        {({ collections }) =>
          collections
            .filter((collection) => collection.id !== currentCollectionId)
            .map((collection) => (
              <Card key={collection.id}>
                <LinkRow
                  title={getCollectionName(collection)}
                  subtitle={t('common.itemCount', { count: collection.itemCount })}
                  start={<Thumbnail url={collection.coverImageUrls[0] ?? null} size={44} />}
                  requiresConnection
                  onPress={() => moveToCollection(collection)}
                />
              </Card>
            ))
        }
      </QueryBoundary>
      <Button
        variant="secondary"
        icon="plus"
        label={t('wishlist.newCollection')}
        onPress={() => setIsCreating(true)}
      />
    </>
  );
}
