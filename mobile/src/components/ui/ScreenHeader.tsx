import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row, Spacer } from './layout';

export const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

export function HeaderBar({ children }: PropsWithChildren): ReactElement {
  return (
    <Row gap="sm" style={styles.bar}>
      {children}
    </Row>
  );
}

/** The header of a tab. children are actions, shown at the end. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <HeaderBar>
      <AppText variant="title" role="heading" isFlexible numberOfLines={1}>
        {title}
      </AppText>
      {children}
    </HeaderBar>
  );
}

/** The header of a pushed screen. children are actions, shown at the end. */
export function ScreenHeader({ title, children }: PropsWithChildren<{ title?: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <HeaderBar>
      <IconButton
        icon="arrow-left"
        tone="surface"
        actionId="back"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      {title === undefined ? (
        <Spacer />
      ) : (
        <AppText variant="heading" role="heading" isFlexible numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  title: { marginStart: spacing.xs },
});
