import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoPager } from '../../components/photos/PhotoPager';
import { Column } from '../../components/ui/layout';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { ScreenProps } from '../../navigation/types';

/** The gallery crops photos to fill its frame; this screen shows them whole. */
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
            pressLabel={t('common.close')}
            onPress={() => navigation.goBack()}
          />
        )}
      </Column>
    </Screen>
  );
}
