import { useLinkTo } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { collapseLineBreaks } from 'wislet-client/text';
import type { Notification, NotificationKind } from 'wislet-client/types';
import { AppText } from '../../components/ui/AppText';
import type { IconName } from '../../components/ui/Icon';
import { IconCircle } from '../../components/ui/IconCircle';
import { Card, Column, Row } from '../../components/ui/layout';
import { Touchable } from '../../components/ui/Touchable';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsOnline } from '../../queries/core/connectivity';
import { useMarkReadMutation } from '../../queries/notifications';
import { colors, radii, type Tone } from '../../theme/tokens';

const APPEARANCE_BY_KIND: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  order: { icon: 'package-variant-closed', tone: 'primary' },
  offer: { icon: 'tag-outline', tone: 'accent' },
  update: { icon: 'information-outline', tone: 'warning' },
  social: { icon: 'account-heart-outline', tone: 'accent' },
};

/** A word joiner after the hyphen keeps an order number such as W-10008 on one line. */
function joinOrderNumbers(text: string): string {
  return text.replace(/-(?=\d)/g, '-\u2060');
}

export function NotificationCard({ notification }: { notification: Notification }): ReactElement {
  const linkTo = useLinkTo();
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMarkReadMutation();
  const { t } = useTranslation();
  const { localizeText, markDirection } = useFormatters();
  const { formatAge } = useDateFormatters();
  const title = localizeText(notification.title);
  const body = localizeText(notification.body);
  // A social notification quotes a name, which can be in either script and can contain line breaks.
  const displayedBody =
    notification.kind === 'social' ? markDirection(collapseLineBreaks(body, 1)) : joinOrderNumbers(body);
  const isUnread = notification.readAt === null;

  function openNotification(): void {
    if (notification.readAt === null && isOnline) {
      markRead({ notificationId: notification.id });
    }
    if (notification.target !== '') {
      linkTo(`/${notification.target}`);
    }
  }

  return (
    <Touchable
      label={title}
      accessibilityHint={body}
      aria-valuetext={isUnread ? t('notifications.unread') : undefined}
      onPress={openNotification}
    >
      <Card>
        <Row align="flex-start">
          <IconCircle {...APPEARANCE_BY_KIND[notification.kind]} />
          <Column gap="none" isFlexible>
            <AppText variant={isUnread ? 'bodyStrong' : 'body'}>{title}</AppText>
            <AppText color="textMuted">{displayedBody}</AppText>
            <AppText variant="caption" color="textMuted">
              {formatAge(notification.sentAt)}
            </AppText>
          </Column>
          {isUnread && <View style={styles.unreadDot} />}
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
