import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SellerProduct } from 'wislet-client/types';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/layout';
import { Notice } from '../../../components/ui/Notice';
import { useFeedback } from '../../../context/FeedbackContext';
import { useWithdrawChangesMutation } from '../../../queries/sellerProducts';

interface SubmissionNoticeProps {
  product: SellerProduct;
  onWithdrawn: () => void;
}

/** Says where the product's approval stands. */
export function SubmissionNotice({
  product: { id, submission },
  onWithdrawn,
}: SubmissionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const mutation = useWithdrawChangesMutation(id);

  function confirmWithdrawal(): void {
    const withdrawChanges = (): void => mutation.mutate(undefined, { onSuccess: onWithdrawn });
    showDialog({
      title: t('seller.form.withdrawTitle'),
      message: t('seller.form.withdrawMessage'),
      actions: [{ label: t('discard.confirm'), isDestructive: true, onPress: withdrawChanges }],
    });
  }

  if (submission === undefined) {
    return <Notice message={t('seller.form.editHint')} />;
  }
  return (
    <Card gap="xs">
      <AppText variant="bodyStrong" color={submission.rejectionNote === null ? 'warning' : 'accent'}>
        {t(submission.rejectionNote === null ? 'seller.products.inReview' : 'sell.reviewerNote')}
      </AppText>
      <AppText selectable>
        {submission.rejectionNote ??
          t(submission.isNew ? 'seller.form.newPending' : 'seller.form.changesPending')}
      </AppText>
      {!submission.isNew && (
        <Button
          variant="destructiveText"
          label={t('seller.form.withdraw')}
          isLoading={mutation.isPending}
          isCompact
          requiresConnection
          onPress={confirmWithdrawal}
        />
      )}
    </Card>
  );
}
