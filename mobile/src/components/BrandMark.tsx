import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import logo from '../../assets/logo.png';
import { AppText } from './ui/AppText';
import { Row } from './ui/layout';

export function BrandMark(): ReactElement {
  const { t } = useTranslation();

  return (
    <Row gap="sm">
      <Image source={logo} style={styles.logo} />
      <AppText variant="title" color="primary">
        {t('brand.name')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  logo: { width: 38, height: 38 },
});
