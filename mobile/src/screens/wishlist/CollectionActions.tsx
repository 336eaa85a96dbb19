import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WishlistCollection } from 'wislet-client/types';
import { IconButton } from '../../components/ui/IconButton';
import { Sheet } from '../../components/ui/Sheet';
import { useSheet } from '../../components/ui/useSheet';
import { CollectionNameForm } from '../../components/wishlist/CollectionNameForm';
import { useFeedback } from '../../context/FeedbackContext';
import { useDeleteCollectionMutation } from '../../queries/wishlist';

export function CollectionActions({ collection }: { collection: WishlistCollection }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useFeedback();
  const deleteMutation = useDeleteCollectionMutation(collection.id);
  const renameSheet = useSheet();

  function deleteCollection(items: 'keep' | 'delete'): void {
    deleteMutation.mutate(items);
    navigation.goBack();
  }

  function confirmDeletion(): void {
    const title = t('wishlist.deleteTitle', { name: collection.name });
    if (collection.itemCount === 0) {
      showDialog({
        title,
        message: t('wishlist.deleteEmptyMessage'),
        actions: [
          { label: t('common.delete'), isDestructive: true, onPress: () => deleteCollection('keep') },
        ],
      });
      return;
    }
    showDialog({
      title,
      message: t('wishlist.deleteMessage'),
      actions: [
        {
          label: t('wishlist.deleteKeepItems'),
          isDestructive: false,
          onPress: () => deleteCollection('keep'),
        },
        {
          label: t('wishlist.deleteWithItems'),
          isDestructive: true,
          onPress: () => deleteCollection('delete'),
        },
      ],
    });
  }

  return (
    <>
      <IconButton
        icon="pencil-outline"
        tone="surface"
        label={t('wishlist.rename')}
        requiresConnection
        onPress={renameSheet.openSheet}
      />
      <IconButton
        icon="trash-can-outline"
        tone="surface"
        iconColor="accent"
        label={t('wishlist.delete')}
        requiresConnection
        onPress={confirmDeletion}
      />
      <Sheet controller={renameSheet} title={t('wishlist.rename')}>
        <CollectionNameForm collection={collection} onSaved={() => renameSheet.closeSheet()} />
      </Sheet>
    </>
  );
}
