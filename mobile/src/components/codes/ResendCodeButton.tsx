import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getResendDelaySeconds } from '../../api/problem';
import { Button } from '../ui/Button';
import type { Mutation } from '../../queries/core/useOptimisticMutation';
import { CodeRequestNotice, type EarlierCode } from './CodeRequestNotice';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 60;

interface ResendCodeButtonProps {
  mutation: Mutation<string>;
  earlierCode: EarlierCode | undefined;
  onPress: () => void;
}

function getDelaySeconds(mutation: Mutation<string>, earlierCode: EarlierCode | undefined): number {
  if (mutation.isIdle) {
    return earlierCode?.resendDelaySeconds ?? RESEND_DELAY_SECONDS;
  }
  return mutation.isSuccess ? RESEND_DELAY_SECONDS : getResendDelaySeconds(mutation.error);
}

function CountdownButton({ mutation, earlierCode, onPress }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const remainingSeconds = useCountdown(getDelaySeconds(mutation, earlierCode));
  const isWaiting = remainingSeconds > 0;

  return (
    <Button
      variant="text"
      label={isWaiting ? t('signIn.resendIn', { seconds: remainingSeconds }) : t('signIn.resend')}
      disabled={isWaiting}
      isLoading={mutation.isPending}
      requiresConnection
      onPress={onPress}
    />
  );
}

export function ResendCodeButton(props: ResendCodeButtonProps): ReactElement {
  const { error, status } = props.mutation;

  return (
    <>
      {error && <CodeRequestNotice error={error} />}
      {/* The key restarts the countdown after each request. */}
      <CountdownButton key={status} {...props} />
    </>
  );
}
