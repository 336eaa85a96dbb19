import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhotoDestination } from '../../navigation/types';
import { colors, radii, spacing } from '../../theme/tokens';
import { PhotoSourcePrompt } from '../photos/PhotoSourcePrompt';
import { usePhotoSelection } from '../photos/usePhotoSelection';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/layout';
import { FieldFrame } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

interface FormPhotosFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  /** The field holds the photos' local URIs. */
  name: FieldPathByValue<Values, string[]>;
  label: string;
  maxCount: number;
  destination: PhotoDestination;
}

export function FormPhotosField<Values extends FieldValues>({
  control,
  name,
  label,
  maxCount,
  destination,
}: FormPhotosFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;
  const uris: string[] = value;
  const selection = usePhotoSelection(destination, (uri) => onChange([...uris, uri]));

  return (
    <>
      <FieldFrame label={label}>
        <Row gap="sm" isWrapping>
          {uris.map((uri) => (
            <View key={uri} style={[styles.tile, styles.photo]}>
              <Image source={{ uri }} style={StyleSheet.absoluteFill} />
              <IconButton
                icon="close"
                tone="surface"
                shape="small"
                label={t('photos.removePhoto')}
                onPress={() => onChange(uris.filter((otherUri) => otherUri !== uri))}
              />
            </View>
          ))}
          {uris.length < maxCount && (
            <Touchable
              label={t('photos.addPhoto')}
              onPress={selection.sourceSheet.openSheet}
              style={[styles.tile, styles.addTile]}
            >
              <Icon name="camera-plus-outline" size={26} color="primary" />
              <AppText variant="captionStrong" color="primary" isCentered maxFontSizeMultiplier={1.2}>
                {t('photos.addPhoto')}
              </AppText>
            </Touchable>
          )}
        </Row>
      </FieldFrame>
      <PhotoSourcePrompt title={t('photos.addPhoto')} selection={selection} />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { width: 88, height: 88, padding: spacing.xs, overflow: 'hidden', borderRadius: radii.control },
  photo: { alignItems: 'flex-end', backgroundColor: colors.placeholder },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.primaryTint,
  },
});
