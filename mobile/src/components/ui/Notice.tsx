import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeError } from '../../i18n/describeError';
import { colors, radii, spacing, tones, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps extends PropsWithChildren {
  message: string;
  tone?: Tone;
  icon?: IconName;
}

/** children are actions, shown under the message. */
export function Notice({
  message,
  tone = 'warning',
  icon = 'information-outline',
  children,
}: NoticeProps): ReactElement {
  const { foreground, background } = tones[tone];
  const isError = tone === 'accent';
  useAnnouncement(isError ? message : undefined);

  return (
    <Row
      gap="sm"
      align="flex-start"
      aria-live={isError ? 'off' : 'polite'}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <Column gap="sm" align="flex-start" isFlexible>
        <AppText variant="captionStrong" color={foreground}>
          {message}
        </AppText>
        {children}
      </Column>
    </Row>
  );
}

export function ErrorNotice({
  error,
  children,
}: PropsWithChildren<{ error: Error | null }>): ReactElement | null {
  return (
    error && (
      <Notice tone="accent" icon="alert-circle-outline" message={describeError(error)}>
        {children}
      </Notice>
    )
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingVertical: 10, borderRadius: radii.image },
});
