import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PhotoCropper } from '../../components/photos/PhotoCropper';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/layout';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { FULL_REGION, isFullRegion } from '../../domain/cropRegion';
import type { ScreenProps } from '../../navigation/types';
import { usePhotoCropMutation } from '../../queries/photoCrop';
import { spacing } from '../../theme/tokens';

/** The preview before a photo search. Nothing is uploaded until the shopper confirms it. */
export function PhotoCropScreen({ navigation, route }: ScreenProps<'PhotoCrop'>): ReactElement {
  const { t } = useTranslation();
  const { photoUri, fullSizeUri = photoUri, region = FULL_REGION } = route.params;
  const cropMutation = usePhotoCropMutation(fullSizeUri);

  function showResults(uri: string): void {
    navigation.navigate('PhotoSearch', { photoUri: uri });
  }

  function submitPhoto(): void {
    if (isFullRegion(region)) {
      showResults(photoUri);
    } else {
      cropMutation.mutate(region, { onSuccess: showResults });
    }
  }

  const footer = (
    <Row>
      <Button
        variant="secondary"
        isFlexible
        label={t('crop.reset')}
        disabled={isFullRegion(region) || cropMutation.isPending}
        onPress={() => navigation.setParams({ region: FULL_REGION })}
      />
      <Button
        isFlexible
        icon="magnify"
        label={t('crop.search')}
        isLoading={cropMutation.isPending}
        requiresConnection
        onPress={submitPhoto}
      />
    </Row>
  );

  return (
    <Screen header={<ScreenHeader title={t('search.byPhoto')} />} footer={footer}>
      <AppText variant="caption" color="textMuted" isCentered style={styles.hint}>
        {t('crop.hint')}
      </AppText>
      <PhotoCropper
        uri={photoUri}
        region={region}
        onChange={(newRegion) => navigation.setParams({ region: newRegion })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { flexShrink: 0, paddingHorizontal: spacing.screen },
});
