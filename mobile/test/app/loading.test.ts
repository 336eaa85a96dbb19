import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { FlatList } from 'react-native';
import { createProduct } from '../support/api';
import { countRequests, interceptRequests, setAirplaneMode } from '../support/network';
import { renderApp } from '../support/renderApp';

const IMAGE_URL = '/media/public/lamp';

/** Each element of titlesByPage lists the products of one page. */
async function openFeed(titlesByPage: string[][]) {
  await createProduct();
  let firstResponse;
  interceptRequests('GET /feed', async (sendRequest) => {
    firstResponse ??= await sendRequest();
    const pageNumber = countRequests('GET /feed');
    const [product] = JSON.parse(firstResponse.data).items;
    const items = titlesByPage[pageNumber - 1].map((title) => ({
      ...product,
      id: title,
      title: { en: title },
      imageUrl: IMAGE_URL,
    }));
    return {
      ...firstResponse,
      data: { items, nextCursor: pageNumber < titlesByPage.length ? String(pageNumber) : null },
    };
  });
  await renderApp();
  await screen.findByText(titlesByPage[0][0]);
}

function getPhoto() {
  return screen.UNSAFE_getAllByType(Image).find(({ props }) => props.source.uri?.includes(IMAGE_URL));
}

it('keeps loading a list until it has grown', async () => {
  await openFeed([['Lamp'], [], ['Vase']]);

  fireEvent(screen.UNSAFE_getAllByType(FlatList)[0], 'endReached');

  expect(await screen.findByText('Vase')).toBeOnTheScreen();
});

it('spaces rows without a container gap, which FlatList cannot measure', async () => {
  await openFeed([['Lamp']]);

  expect(screen.UNSAFE_getAllByType(FlatList)[0].props.contentContainerStyle).not.toHaveProperty('gap');
});

it('requests a photo that failed offline again on reconnection', async () => {
  await openFeed([['Lamp']]);
  setAirplaneMode(true);
  const failedImage = getPhoto().instance;
  fireEvent(getPhoto(), 'error');

  setAirplaneMode(false);

  expect(getPhoto().instance === failedImage).toBe(false);
});

it('requests a failed photo again although connectivity never changed', async () => {
  await openFeed([['Lamp']]);
  const failedImage = getPhoto().instance;

  fireEvent(getPhoto(), 'error');

  await waitFor(() => expect(getPhoto().instance === failedImage).toBe(false));
});
