import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/FeedbackContext';
import { useServices } from '../context/ServicesContext';
import type { CropRegion } from '../domain/cropRegion';
import { useExclusiveMutation } from './core/useExclusiveMutation';
import type { Mutation } from './core/useOptimisticMutation';

/** Crops on the device, and resolves to the URI of a photo that is ready to upload. */
export function usePhotoCropMutation(fullSizeUri: string): Mutation<CropRegion, string> {
  const { t } = useTranslation();
  const { photoPicker, crashReporter } = useServices();
  const { showToast } = useFeedback();

  return useExclusiveMutation({
    mutationFn: (region: CropRegion) => photoPicker.cropPhoto(fullSizeUri, region),
    meta: { isErrorShownInline: true },
    onError(error) {
      crashReporter.reportError(error);
      showToast({ message: t('crop.failed') });
    },
  });
}
