import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoPager } from '../../components/photos/PhotoPager';
import { Column } from '../../components/ui/layout';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { ScreenProps } from '../../navigation/types';

/** Shows the photos of a product, a post or a ticket whole, as large as the screen allows. */
export function ProductPhotosScreen({ navigation, route }: ScreenProps<'ProductPhotos'>): ReactElement {
  const { t } = useTranslation();
  const [height, setHeight] = useState(0);

  return (
    <Screen isEdgeToEdge header={<ScreenHeader />}>
      <Column isFlexible onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        {height > 0 && (
          <PhotoPager
            {...route.params}
            height={height}
            contentFit="contain"
            hasPreview={false}
            pressLabel={t('common.close')}
            onPress={() => navigation.goBack()}
          />
        )}
      </Column>
    </Screen>
  );
}
