import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import bodyGuide from '../../../assets/body-guide.png';
import { AppText } from '../../components/ui/AppText';
import { Card, Column, Row } from '../../components/ui/layout';

// In the order of the numbers in the drawing.
const GUIDE_NAMES = ['chestCm', 'waistCm', 'hipsCm', 'inseamCm', 'footCm'] as const;

export function MeasuringGuide(): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      <Row>
        <Image source={bodyGuide} contentFit="contain" style={styles.drawing} />
        <Column gap="sm" isFlexible>
          {GUIDE_NAMES.map((name, index) => (
            <Row key={name} gap="sm" align="flex-start">
              <AppText variant="captionStrong" color="accent">
                {index + 1}
              </AppText>
              <AppText variant="caption" color="textMuted" isFlexible>
                <AppText variant="captionStrong">{t(`measurements.${name}`)}</AppText>
                {t('bodyProfile.guideLine', { instruction: t(`bodyProfile.guide.${name}`) })}
              </AppText>
            </Row>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  drawing: { width: 100, height: 200 },
});
