import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { IconCircle } from '../../components/ui/IconCircle';
import { Card, Divider } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { useFeedback } from '../../context/FeedbackContext';
import { useDeleteAccountMutation } from '../../queries/account';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { showDialog, showToast } = useFeedback();
  const deleteMutation = useDeleteAccountMutation(() => showToast({ message: t('deletion.done') }));

  function confirmDeletion(): void {
    showDialog({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      actions: [
        { label: t('deletion.confirm'), isDestructive: true, onPress: () => deleteMutation.mutate() },
      ],
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('deletion.title')} />}
      footer={
        <Button
          variant="destructive"
          label={t('deletion.action')}
          isLoading={deleteMutation.isPending}
          requiresConnection
          onPress={confirmDeletion}
        />
      }
    >
      <ScrollContent>
        <Notice tone="accent" icon="alert-circle-outline" message={t('deletion.warning')} />
        <Card gap="lg">
          <ListRow
            start={<IconCircle icon="eraser" tone="accent" />}
            title={t('deletion.erasedTitle')}
            subtitle={t('deletion.erasedMessage')}
          />
          <Divider />
          <ListRow
            start={<IconCircle icon="receipt-text-outline" />}
            title={t('deletion.keptTitle')}
            subtitle={t('deletion.keptMessage')}
          />
          <Divider />
          <ListRow
            start={<IconCircle icon="truck-outline" tone="warning" />}
            title={t('deletion.ordersTitle')}
            subtitle={t('deletion.ordersMessage')}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
