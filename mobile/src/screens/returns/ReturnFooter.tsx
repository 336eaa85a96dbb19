import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RefundPreview } from 'wislet-client/types';
import { findProblem, isClientError } from '../../api/problem';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ErrorNotice, Notice } from '../../components/ui/Notice';
import { TextLink } from '../../components/ui/TextLink';
import { useFormatters } from '../../i18n/useFormatters';
import { useRefundPreviewQuery, type ReturnSelection } from '../../queries/returns';

interface ReturnFooterProps extends Pick<ComponentProps<typeof SubmitFooter>, 'mutation'> {
  orderId: string;
  /** undefined until the shopper has chosen an item and a reason. */
  selection: ReturnSelection | undefined;
  onSubmit: (selection: ReturnSelection) => Promise<void>;
}

/** The request can be sent only once its refund is on screen. */
export function ReturnFooter({ orderId, selection, mutation, onSubmit }: ReturnFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const navigation = useNavigation();
  const {
    data: preview,
    error: previewError,
    isFetching,
    refetch,
  } = useRefundPreviewQuery(orderId, selection);
  // A conflict means that the preview no longer holds.
  const conflict = findProblem(mutation.error)?.status === 409 ? mutation.error : null;
  const error = conflict ?? previewError;

  function describeRefund({ refundUsd, deliveryRefundUsd }: RefundPreview): string {
    if (refundUsd === 0) {
      return t('returns.exchangeOnly');
    }
    return t(deliveryRefundUsd > 0 ? 'returns.refundWithDelivery' : 'returns.refundAmount', {
      amount: formatPrice(refundUsd),
    });
  }

  if (selection !== undefined && preview !== undefined && conflict === null) {
    return (
      <>
        <Notice tone="primary" icon="cash-refund" message={describeRefund(preview)} />
        <SubmitFooter label={t('returns.send')} mutation={mutation} onSubmit={() => onSubmit(selection)} />
      </>
    );
  }
  const canRetry = error !== null && !isClientError(error);
  return (
    <>
      <ErrorNotice error={error}>
        {findProblem(error)?.code === 'return_quantity_exceeded' && (
          <TextLink label={t('returns.viewOrder')} onPress={() => navigation.goBack()} />
        )}
      </ErrorNotice>
      {selection === undefined && (
        <AppText variant="caption" color="textMuted" isCentered>
          {t('returns.chooseFirst')}
        </AppText>
      )}
      <Button
        label={t(canRetry ? 'common.tryAgain' : 'returns.send')}
        disabled={!canRetry}
        isLoading={isFetching}
        requiresConnection
        onPress={() => void refetch()}
      />
    </>
  );
}
