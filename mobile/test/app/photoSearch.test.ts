import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { Locale } from 'wislet-client/types';
import { i18n } from '../../src/i18n/i18n';
import { pressButtons, pressButtonTwice, submitField } from '../support/actions';
import { createProduct, createUniqueWord } from '../support/api';
import { CROPPED_PHOTO_URI, FULL_SIZE_PHOTO_URI, TEST_PHOTO_URI } from '../support/device';
import { countRequests, interceptRequests, rejectWithNetworkError } from '../support/network';
import { renderApp, restartApp } from '../support/renderApp';

/** Displays the photo at 200 × 400 points. The test renderer runs no layout and loads no image itself. */
async function openPreview(locale: Locale = 'en') {
  const { device } = await renderApp({ path: 'search', locale });
  await waitFor(() => expect(i18n.language).toBe(locale));
  await pressButtons(i18n.t('search.byPhoto'), i18n.t('photos.chooseFromGallery'));
  const photo = await screen.findByLabelText(i18n.t('crop.photo'));
  fireEvent(photo, 'layout', { nativeEvent: { layout: { width: 264, height: 600 } } });
  fireEvent(photo, 'load', { nativeEvent: { source: { width: 512, height: 1024 } } });
  await screen.findAllByRole('adjustable');
  return device.photoPicker;
}

function dragHandle(name: string, translationX: number, translationY: number) {
  return act(async () => fireGestureHandler(getByGestureTestId(name), [{ translationX, translationY }]));
}

const SEARCH_FIELD = 'Search products';

it('uploads nothing while the preview is open', async () => {
  await openPreview();

  expect(countRequests('POST /search/image')).toBe(0);
});

it('uploads the resized photo when the frame is unchanged', async () => {
  const photoPicker = await openPreview();

  await pressButtons('Find it');

  await waitFor(() => expect(photoPicker.createFormPart.mock.calls).toEqual([[TEST_PHOTO_URI]]));
});

it.each<Locale>(['en', 'ar'])('crops the dragged region from the full-size photo in %s', async (locale) => {
  const photoPicker = await openPreview(locale);

  await dragHandle('minX minY', 50, 200);
  await pressButtons(i18n.t('crop.search'));

  await waitFor(() => expect(photoPicker.createFormPart).toHaveBeenCalledWith(CROPPED_PHOTO_URI));
  expect(photoPicker.cropPhoto).toHaveBeenCalledWith(FULL_SIZE_PHOTO_URI, {
    minX: 0.25,
    minY: 0.5,
    maxX: 1,
    maxY: 1,
  });
});

it('lets a screen reader move an edge', async () => {
  await openPreview();
  const edge = screen.getByRole('adjustable', { name: 'Right edge of the frame' });

  fireEvent(edge, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  await waitFor(() => expect(edge).toHaveAccessibilityValue({ now: 90 }));
});

it('crops once for a double tap', async () => {
  const photoPicker = await openPreview();
  await dragHandle('maxY', 0, -100);

  await pressButtonTwice('Find it');

  await screen.findByLabelText('Your photo');
  expect(photoPicker.cropPhoto).toHaveBeenCalledTimes(1);
});

it('keeps the frame when cropping fails', async () => {
  const photoPicker = await openPreview();
  photoPicker.cropPhoto.mockRejectedValue(new Error('out of memory'));
  await dragHandle('maxY', 0, -100);

  await pressButtons('Find it');

  expect(await screen.findByText(/couldn't crop this photo/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Bottom edge of the frame')).toHaveAccessibilityValue({ now: 75 });
});

it('returns from the results to the same frame', async () => {
  await openPreview();
  await dragHandle('maxY', 0, -100);

  await pressButtons('Find it', 'Crop');

  expect(await screen.findByLabelText('Bottom edge of the frame')).toHaveAccessibilityValue({ now: 75 });
});

it('resets the frame for another photo', async () => {
  const photoPicker = await openPreview();
  await dragHandle('maxY', 0, -100);
  photoPicker.pickPhoto.mockResolvedValue({ status: 'picked', uri: 'file:///other.jpg' });

  await pressButtons('Find it', 'Change photo', 'Choose from gallery', 'Find it');

  await waitFor(() => expect(photoPicker.createFormPart).toHaveBeenLastCalledWith('file:///other.jpg'));
});

describe('the results', () => {
  async function showResults(items: unknown[], isRecognized: boolean) {
    interceptRequests('POST /search/image', async (sendRequest) => ({
      ...(await sendRequest()),
      data: { items, nextCursor: null, isRecognized },
    }));
    await openPreview();
    await pressButtons('Find it');
  }

  it('say "No matches" without a heading when there are none', async () => {
    await showResults([], false);

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
    expect(screen.queryByText(i18n.t('product.similar'))).not.toBeOnTheScreen();
  });

  it.each([
    [false, 1],
    [true, 0],
  ])('with isRecognized %s carry %i warnings', async (isRecognized, expectedCount) => {
    const product = await createProduct();

    await showResults([product], isRecognized);

    await screen.findByRole('button', { name: product.title.en });
    expect(screen.queryAllByText(/may not have this exact item/)).toHaveLength(expectedCount);
  });
});

describe('photo search', () => {
  it('explains a denied camera with a Settings link, and text search still works', async () => {
    const product = await createProduct({ title: { en: `${createUniqueWord()} lamp` } });
    const { device } = await renderApp({ path: 'search' });
    device.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });

    await pressButtons('Search by photo', 'Take a photo', 'Open Settings');
    await submitField(SEARCH_FIELD, product.title.en);

    expect(screen.getByText(/isn't allowed to use your camera/)).toBeOnTheScreen();
    expect(device.deviceSystem.openSettings).toHaveBeenCalled();
    expect(await screen.findByRole('button', { name: product.title.en })).toBeOnTheScreen();
  });

  it('keeps the photo after a failed upload and retries it', async () => {
    const restoreConnection = interceptRequests('POST /search/image', rejectWithNetworkError);
    await renderApp({ path: 'search' });
    await pressButtons('Search by photo', 'Choose from gallery', 'Find it');
    await screen.findByText("That didn't load");
    const failedRequestCount = countRequests('POST /search/image');

    restoreConnection();
    await pressButtons('Try again');

    await waitFor(() => expect(countRequests('POST /search/image')).toBe(failedRequestCount + 1));
    expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
  });

  it('recovers the photo after Android destroyed the app', async () => {
    const { device } = await renderApp({ path: 'search' });
    device.photoPicker.pickPhoto.mockReturnValue(new Promise(() => undefined));
    await pressButtons('Search by photo', 'Take a photo');
    await waitFor(() => expect(device.photoPicker.pickPhoto).toHaveBeenCalled());
    device.photoPicker.recoverPendingPhoto.mockResolvedValueOnce({ status: 'picked', uri: TEST_PHOTO_URI });

    await restartApp(device);

    expect(await screen.findByLabelText('Photo to search with')).toBeOnTheScreen();
  });
});
