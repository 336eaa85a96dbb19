import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PolicyName } from 'wislet-client/types';
import { useServices } from '../context/ServicesContext';
import { useLocale } from '../i18n/useLocale';
import { sizes, spacing } from '../theme/tokens';
import { AppText } from './ui/AppText';
import { Column, Row } from './ui/layout';
import { Touchable } from './ui/Touchable';

const PATHS: Record<PolicyName, string> = {
  terms: '/terms',
  privacy: '/privacy',
  returns: '/returns-policy',
  contact: '/contact',
};

/** Links to the site's pages, in the app's language. message says what accepts them. */
export function PolicyLinks({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { apiUrl, deviceSystem } = useServices();

  return (
    <Column gap="none">
      {message !== undefined && (
        <AppText variant="caption" color="textMuted" isCentered>
          {message}
        </AppText>
      )}
      <Row gap="none" isWrapping style={styles.links}>
        {(Object.keys(PATHS) as PolicyName[]).map((name) => (
          <Touchable
            key={name}
            role="link"
            label={t(`policies.${name}`)}
            onPress={() => void deviceSystem.openUrl(`${apiUrl}${PATHS[name]}?lang=${locale}`)}
            style={styles.link}
          >
            <AppText variant="captionStrong" color="primary">
              {t(`policies.${name}`)}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
  link: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
});
