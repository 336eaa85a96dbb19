import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderReturn } from 'wislet-client/types';
import { Button } from '../../components/ui/Button';
import { useFeedback } from '../../context/FeedbackContext';
import { useCancelReturnMutation } from '../../queries/returns';

export function CancelReturnButton({ orderReturn }: { orderReturn: OrderReturn }): ReactElement {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const cancelMutation = useCancelReturnMutation(orderReturn.id);
  const hasExchange = orderReturn.lines.some(({ exchange }) => exchange !== null);

  function confirmCancellation(): void {
    showDialog({
      title: t('returns.cancelTitle'),
      message: t(hasExchange ? 'returns.cancelExchangeMessage' : 'returns.cancelMessage'),
      actions: [
        { label: t('returns.confirmCancel'), isDestructive: true, onPress: () => cancelMutation.mutate() },
      ],
      dismissLabel: t('returns.keepReturn'),
    });
  }

  return (
    <Button
      variant="destructiveText"
      label={t('returns.cancel')}
      isLoading={cancelMutation.isPending}
      requiresConnection
      onPress={confirmCancellation}
    />
  );
}
