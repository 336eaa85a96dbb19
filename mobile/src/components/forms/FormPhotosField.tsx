import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PhotoDestination } from '../../navigation/types';
import { colors, radii, spacing } from '../../theme/tokens';
import { PhotoSourcePrompt } from '../photos/PhotoSourcePrompt';
import { PHOTO_TILE_SIZE, PickedPhoto } from '../photos/PickedPhoto';
import { usePhotoSelection } from '../photos/usePhotoSelection';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/layout';
import { FieldFrame } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

interface FormPhotosFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  /** The field holds the local URIs of picked photos, and the media paths of stored ones. */
  name: FieldPathByValue<Values, string[]>;
  label: string;
  maxCount: number;
  rejectedUri: string | undefined;
  destination: PhotoDestination;
  isRequired?: boolean;
}

export function FormPhotosField<Values extends FieldValues>({
  control,
  name,
  label,
  maxCount,
  rejectedUri,
  destination,
  isRequired = false,
}: FormPhotosFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: isRequired && t('validation.photo') },
  });
  const { ref, value, onChange } = field;
  const uris: string[] = value;
  const selection = usePhotoSelection(destination, (uri) => onChange([...uris, uri]));

  return (
    <>
      <FieldFrame ref={ref} label={label} errorMessage={fieldState.error?.message}>
        <Row gap="sm" isWrapping>
          {uris.map((uri) => (
            <PickedPhoto
              key={uri}
              uri={uri}
              isRejected={uri === rejectedUri}
              onRemove={() => onChange(uris.filter((otherUri) => otherUri !== uri))}
            />
          ))}
          {uris.length < maxCount && (
            <Touchable
              label={t('photos.addPhoto')}
              onPress={selection.sourceSheet.openSheet}
              style={styles.addTile}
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
  addTile: {
    width: PHOTO_TILE_SIZE,
    minHeight: PHOTO_TILE_SIZE,
    padding: spacing.xs,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.primaryTint,
  },
});
