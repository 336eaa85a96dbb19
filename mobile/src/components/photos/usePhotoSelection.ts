import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';
import { useServices } from '../../context/ServicesContext';
import type { PhotoDestination } from '../../navigation/types';
import type { PhotoSource } from '../../services/PhotoPicker';
import { writeDeviceSetting } from '../../storage/deviceSettings';
import { useSheet, type SheetController } from '../ui/useSheet';

export interface PhotoSelection {
  sourceSheet: SheetController;
  isPermissionDenied: boolean;
  pickPhoto: (source: PhotoSource) => Promise<void>;
  dismissDenial: () => void;
}

/** destination is the screen that receives the photo if Android destroys the app meanwhile. */
export function usePhotoSelection(
  destination: PhotoDestination,
  onPicked: (uri: string, fullSizeUri?: string) => void,
): PhotoSelection {
  const { t } = useTranslation();
  const { photoPicker, crashReporter } = useServices();
  const { showToast } = useFeedback();
  const sourceSheet = useSheet();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    try {
      await writeDeviceSetting('photoDestination', JSON.stringify(destination));
      const result = await photoPicker.pickPhoto(source, destination.options);
      setIsPermissionDenied(result.status === 'denied');
      if (result.status === 'picked') {
        onPicked(result.uri, result.fullSizeUri);
      }
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ message: t('errors.invalid_image') });
    }
  }

  return { sourceSheet, isPermissionDenied, pickPhoto, dismissDenial: () => setIsPermissionDenied(false) };
}
