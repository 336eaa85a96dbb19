import { Blob } from 'node:buffer';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import type { MediaPurpose } from 'wislet-client/types';
import { Column } from '../../src/components/ui/layout';
import { ProductPhotosScreen } from '../../src/screens/product/ProductPhotosScreen';
import { pressButtons } from './actions';
import { TEST_PHOTO, type TestShopper } from './api';

export async function uploadPhoto(shopper: TestShopper, purpose: MediaPurpose) {
  const form = new FormData();
  form.append('purpose', purpose);
  form.append('file', Object.assign(new Blob([TEST_PHOTO], { type: 'image/png' }), { name: 'photo.png' }));
  return (await shopper.post('/media', form)).url;
}

/** Taps the last photo, and returns the props of the enlarged image. The test renderer runs no layout itself. */
export async function enlargePhoto() {
  await pressButtons('Enlarge photo');
  const viewer = within(screen.UNSAFE_getByType(ProductPhotosScreen));
  const frame = viewer.UNSAFE_getAllByType(Column).find(({ props }) => props.onLayout);
  fireEvent(frame, 'layout', { nativeEvent: { layout: { height: 600 } } });
  return viewer.UNSAFE_getByType(Image).props;
}
