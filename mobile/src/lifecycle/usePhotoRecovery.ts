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
      const result = await photoPicker.recoverPendingPhoto();
      const destinationJson = await readDeviceSetting('photoDestination');
      if (result.status === 'picked' && destinationJson !== null) {
        const { name, params } = JSON.parse(destinationJson) as PhotoDestination;
        navigation.dispatch(CommonActions.navigate(name, { ...params, photoUri: result.uri }));
      }
    }
    void recoverPhoto();
  }, [photoPicker, navigation]);
}
