import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui/IconButton';
import { useFeedback } from '../../context/FeedbackContext';
import { useDeleteAddressMutation } from '../../queries/addresses';

export function DeleteAddressButton({
  addressId,
  onDeleted,
}: {
  addressId: string;
  onDeleted: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const { mutate: deleteAddress } = useDeleteAddressMutation();

  function confirmDeletion(): void {
    showDialog({
      title: t('address.deleteTitle'),
      message: t('address.deleteMessage'),
      actions: [
        {
          label: t('common.delete'),
          isDestructive: true,
          onPress: () => deleteAddress(addressId, { onSuccess: () => onDeleted() }),
        },
      ],
    });
  }

  return (
    <IconButton
      icon="trash-can-outline"
      tone="surface"
      iconColor="accent"
      label={t('address.delete')}
      requiresConnection
      onPress={confirmDeletion}
    />
  );
}
