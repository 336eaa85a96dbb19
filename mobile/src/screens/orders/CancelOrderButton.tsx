import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { useFeedback } from '../../context/FeedbackContext';
import { useCancelOrderMutation } from '../../queries/orders';

export function CancelOrderButton({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const cancelMutation = useCancelOrderMutation(orderId);

  function confirmCancellation(): void {
    showDialog({
      title: t('orders.cancelTitle'),
      message: t('orders.cancelMessage'),
      actions: [
        { label: t('orders.confirmCancel'), isDestructive: true, onPress: () => cancelMutation.mutate() },
      ],
      dismissLabel: t('orders.keepOrder'),
    });
  }

  return (
    <Button
      variant="destructiveText"
      label={t('orders.cancel')}
      isLoading={cancelMutation.isPending}
      requiresConnection
      onPress={confirmCancellation}
    />
  );
}
