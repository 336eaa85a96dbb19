import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND_MS } from 'wislet-client/time';
import { Button } from '../../components/ui/Button';
import { ErrorNotice } from '../../components/ui/Notice';
import type { Mutation } from '../../queries/core/useOptimisticMutation';

const RESEND_DELAY_SECONDS = 60;

export function ResendCodeButton({
  mutation,
  recipient,
}: {
  mutation: Mutation<string>;
  recipient: string;
}): ReactElement {
  const { t } = useTranslation();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    // Timers are suspended in the background, so the countdown is derived from the system clock.
    const deadlineMs = Date.now() + RESEND_DELAY_SECONDS * SECOND_MS;
    const timer = setInterval(
      () => setRemainingSeconds(Math.round((deadlineMs - Date.now()) / SECOND_MS)),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, [isWaiting]);

  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        variant="text"
        label={isWaiting ? t('signIn.resendIn', { seconds: remainingSeconds }) : t('signIn.resend')}
        disabled={isWaiting}
        isLoading={mutation.isPending}
        requiresConnection
        onPress={() =>
          mutation.mutate(recipient, { onSuccess: () => setRemainingSeconds(RESEND_DELAY_SECONDS) })
        }
      />
    </>
  );
}
