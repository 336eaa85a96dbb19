import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PhotoSourcePrompt } from '../../components/photos/PhotoSourcePrompt';
import { usePhotoSelection } from '../../components/photos/usePhotoSelection';
import { ProductGrid } from '../../components/product/ProductGrid';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Card, Column, Row } from '../../components/ui/layout';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { TextLink } from '../../components/ui/TextLink';
import type { ScreenProps } from '../../navigation/types';
import { usePhotoSearchQuery } from '../../queries/search';
import { colors, radii } from '../../theme/tokens';
import { useRequestAction } from '../requests/useRequestAction';

export function PhotoSearchScreen({ navigation, route }: ScreenProps<'PhotoSearch'>): ReactElement {
  const { t } = useTranslation();
  const { photoUri } = route.params;
  const query = usePhotoSearchQuery(photoUri);
  const requestAction = useRequestAction({ photoUri });
  const hasResults = query.data !== undefined && query.data.length > 0;
  const photoSelection = usePhotoSelection(
    { name: 'PhotoCrop', options: { keepsFullSize: true } },
    (uri, fullSizeUri) => navigation.popTo('PhotoCrop', { photoUri: uri, fullSizeUri }),
  );

  const header = (
    <Column>
      <Card>
        <Row gap="lg">
          <Image
            accessible
            accessibilityLabel={t('search.yourPhoto')}
            source={{ uri: photoUri }}
            contentFit="contain"
            style={styles.preview}
          />
          <AppText variant="caption" color="textMuted" isFlexible>
            {t('search.photoTip')}
          </AppText>
        </Row>
        <Row gap="sm" isWrapping>
          <Button variant="secondary" isCompact label={t('crop.open')} onPress={() => navigation.goBack()} />
          <Button
            variant="secondary"
            isCompact
            label={t('search.changePhoto')}
            onPress={photoSelection.sourceSheet.openSheet}
          />
        </Row>
      </Card>
      <PhotoSourcePrompt title={t('search.byPhoto')} selection={photoSelection} />
      {hasResults && !query.firstPage?.isRecognized && <Notice message={t('search.photoNotRecognized')} />}
      {query.data?.length !== 0 && (
        <SectionHeader title={t('product.similar')}>
          {hasResults && <TextLink {...requestAction} />}
        </SectionHeader>
      )}
    </Column>
  );

  return (
    <Screen header={<ScreenHeader title={t('search.byPhoto')} />}>
      <ProductGrid
        query={query}
        header={header}
        emptyState={
          <EmptyState
            icon="image-search-outline"
            title={t('search.noMatches')}
            message={t('search.noPhotoMatchesMessage')}
            action={{
              label: t('search.browseCategories'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Search' }),
            }}
            secondaryAction={requestAction}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { width: 72, height: 72, borderRadius: radii.image, backgroundColor: colors.placeholder },
});
