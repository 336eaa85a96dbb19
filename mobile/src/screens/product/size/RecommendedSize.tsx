import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Icon } from '../../../components/ui/Icon';
import { Card, Column, Divider, Row } from '../../../components/ui/layout';
import { Notice } from '../../../components/ui/Notice';
import type { Confidence, SizeRecommendation } from '../../../domain/sizeRecommendation';
import type { Unit } from '../../../domain/units';
import { colors, type Tone } from '../../../theme/tokens';
import { FitBar } from './FitBar';

const CONFIDENCE_TONES: Record<Confidence, Tone> = { high: 'primary', medium: 'warning', low: 'accent' };
const TILE_LABEL_PATTERN = /^.{1,3}$/;

interface RecommendedSizeProps {
  recommendation: SizeRecommendation;
  productTitle: string;
  unit: Unit;
}

export function RecommendedSize({ recommendation, productTitle, unit }: RecommendedSizeProps): ReactElement {
  const { t } = useTranslation();
  const { size, confidence, differences } = recommendation;

  return (
    <>
      <Card>
        <Row gap="lg">
          <View aria-hidden style={styles.tile}>
            {TILE_LABEL_PATTERN.test(size.label) ? (
              <AppText variant="display" color="surface" allowFontScaling={false}>
                {size.label}
              </AppText>
            ) : (
              <Icon name="hanger" size={36} color="surface" />
            )}
          </View>
          <Column gap="xs" align="flex-start" isFlexible>
            <AppText variant="heading">
              {t('size.suggestion', { size: size.label || t('size.thisSize') })}
            </AppText>
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
              {productTitle}
            </AppText>
            <Badge tone={CONFIDENCE_TONES[confidence]} label={t(`size.confidence.${confidence}`)} />
          </Column>
        </Row>
        {!size.isInStock && (
          <Notice
            tone="accent"
            icon="alert-circle-outline"
            message={t(size.isInStockInAnyColour ? 'size.soldOutInColour' : 'size.soldOut')}
          />
        )}
      </Card>
      <Card>
        {differences.map((difference, index) => (
          <Fragment key={difference.name}>
            {index > 0 && <Divider />}
            <FitBar difference={difference} sizeLabel={size.label} unit={unit} />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    borderRadius: 20,
    backgroundColor: colors.primary,
  },
});
