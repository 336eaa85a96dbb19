import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import type { PhotoDestination } from '../navigation/types';
import { readDeviceSetting } from '../storage/deviceSettings';

/** Android can destroy the app while the camera is open. This reopens the screen that asked, with the photo. */
export function usePhotoRecovery(): void {
  const navigation = useNavigation();
  const { photoPicker } = useServices();

  useEffect(() => {
    async function recoverPhoto(): Promise<void> {
      const destinationJson = await readDeviceSetting('photoDestination');
      if (destinationJson === null) {
        return;
      }
      const { name, params, options } = JSON.parse(destinationJson) as PhotoDestination;
      const result = await photoPicker.recoverPendingPhoto(options);
      if (result.status === 'picked') {
        const { uri: photoUri, fullSizeUri } = result;
        navigation.dispatch(CommonActions.navigate(name, { ...params, photoUri, fullSizeUri }));
      }
    }
    void recoverPhoto();
  }, [photoPicker, navigation]);
}
