import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getResendDelaySeconds } from '../../api/problem';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/layout';
import { ErrorNotice } from '../ui/Notice';
import { TextLink } from '../ui/TextLink';
import { useAnnouncement } from '../ui/useAnnouncement';
import { colors, radii, spacing } from '../../theme/tokens';
import { useCountdown } from './useCountdown';

/** A code that the shopper already holds, because no new one was just sent. */
export interface EarlierCode {
  resendDelaySeconds: number;
}

interface CodeRequestNoticeProps {
  error: Error;
  /** Omit it on a step that has the code field. */
  onEnterCode?: (earlierCode: EarlierCode) => void;
}

/** Says why a code request failed. An earlier code, or one whose response was lost, can still be valid. */
export function CodeRequestNotice({ error, onEnterCode }: CodeRequestNoticeProps): ReactElement {
  const { t } = useTranslation();
  const delaySeconds = getResendDelaySeconds(error);
  const isTooSoon = delaySeconds > 0;
  const remainingSeconds = useCountdown(delaySeconds);
  useAnnouncement(isTooSoon ? t('signIn.codeWait', { count: delaySeconds }) : undefined);

  const codeLink = onEnterCode && (
    <TextLink
      color="primary"
      label={t('signIn.haveCode')}
      onPress={() => onEnterCode({ resendDelaySeconds: remainingSeconds })}
    />
  );

  if (!isTooSoon) {
    return <ErrorNotice error={error}>{codeLink}</ErrorNotice>;
  }
  // A Notice is a live region, which would have a screen reader speak every second.
  return (
    <Column gap="sm" align="flex-start" style={styles.countdown}>
      <AppText variant="captionStrong" color="warning">
        {remainingSeconds > 0 ? t('signIn.codeWait', { count: remainingSeconds }) : t('signIn.codeWaitOver')}
      </AppText>
      {codeLink}
    </Column>
  );
}

const styles = StyleSheet.create({
  countdown: { padding: spacing.md, borderRadius: radii.image, backgroundColor: colors.warningTint },
});
