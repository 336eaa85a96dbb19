import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Dimensions, ScrollView } from 'react-native';
import { PhotoPager } from '../../src/components/photos/PhotoPager';
import { ServicesContext } from '../../src/context/ServicesContext';
import { initializeI18n } from '../../src/i18n/i18n';
import { writeDeviceSetting } from '../../src/storage/deviceSettings';

const { width: PAGE_WIDTH } = Dimensions.get('window');

async function renderPager(locale: string) {
  await writeDeviceSetting('locale', locale);
  await initializeI18n();
  render(
    <ServicesContext value={{ apiUrl: '' }}>
      <PhotoPager imageUrls={['/1', '/2', '/3', '/4']} height={300} pressLabel="Photo" />
    </ServicesContext>,
  );
  return screen.UNSAFE_getByType(ScrollView);
}

function listLoadedUris() {
  return screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri);
}

describe.each([
  ['en', [0, 1, 2, 3]],
  ['ar', [3, 2, 1, 0]],
])('the pager in %s', (locale, indexesFromLeft) => {
  const offsets = indexesFromLeft.map((index) => ({ x: index * PAGE_WIDTH, y: 0 }));

  it('starts at the first photo', async () => {
    expect((await renderPager(locale)).props.contentOffset).toEqual(offsets[0]);
  });

  it('counts the photos in order', async () => {
    const scrollView = await renderPager(locale);

    for (const [index, contentOffset] of offsets.entries()) {
      fireEvent.scroll(scrollView, { nativeEvent: { contentOffset } });
      expect(screen.getByText(new RegExp(`${index + 1} / 4`))).toBeOnTheScreen();
    }
  });

  it('loads the last photo and its neighbour at the last page', async () => {
    fireEvent.scroll(await renderPager(locale), { nativeEvent: { contentOffset: offsets[3] } });

    expect(listLoadedUris()).toEqual(['/3?size=large', '/4?size=large']);
  });
});
