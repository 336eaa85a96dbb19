import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import type { PhotoSource } from '../../services/PhotoPicker';
import { IconCircle } from '../ui/IconCircle';
import { Card, Divider, Row } from '../ui/layout';
import { LinkRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { TextLink } from '../ui/TextLink';
import type { PhotoSelection } from './usePhotoSelection';

/** The camera-or-gallery sheet and, in place, the explanation of a denied permission. */
export function PhotoSourcePrompt({
  title,
  selection,
}: {
  title: string;
  selection: PhotoSelection;
}): ReactElement {
  const { t } = useTranslation();
  const { deviceSystem } = useServices();
  const { sourceSheet, isPermissionDenied, pickPhoto, dismissDenial } = selection;

  function chooseSource(source: PhotoSource): void {
    sourceSheet.closeSheet(() => void pickPhoto(source));
  }

  return (
    <>
      {isPermissionDenied && (
        <Notice icon="camera-off-outline" message={t('photos.permissionDenied')}>
          <Row gap="xl" isWrapping>
            <TextLink
              label={t('photos.openSettings')}
              color="primary"
              onPress={() => void deviceSystem.openSettings()}
            />
            <TextLink label={t('common.close')} color="warning" onPress={dismissDenial} />
          </Row>
        </Notice>
      )}
      <Sheet controller={sourceSheet} title={title}>
        <Card>
          <LinkRow
            title={t('photos.takePhoto')}
            start={<IconCircle icon="camera-outline" />}
            onPress={() => chooseSource('camera')}
          />
          <Divider />
          <LinkRow
            title={t('photos.chooseFromGallery')}
            start={<IconCircle icon="image-outline" />}
            onPress={() => chooseSource('gallery')}
          />
        </Card>
      </Sheet>
    </>
  );
}
