import type { Product } from 'wislet-client/types';
import { chainSteps, openScreen, type Scenario } from './scenario.js';

const PHOTO_COUNT = 4;

const repeatPhoto: Scenario = (app, { shoesId }) =>
  app.page.route(`${app.apiUrl}/products/${shoesId}`, async (route) => {
    const response = await route.fetch();
    const product = (await response.json()) as Product;
    const images = Array.from({ length: PHOTO_COUNT }, () => product.images[0]);
    await route.fulfill({ response, json: { ...product, images } });
  });

const scrollToLastPhoto: Scenario = async (app) => {
  await app.page.getByText(`1 / ${PHOTO_COUNT}`).waitFor();
  await app.page.mouse.move(160, 120);
  await app.page.mouse.wheel(app.locale === 'ar' ? -2000 : 2000, 0);
  await app.page.getByText(`${PHOTO_COUNT} / ${PHOTO_COUNT}`).waitFor();
};

const openGallery = chainSteps(repeatPhoto, openScreen('guest', '/products/:shoesId'));

export const galleryScenarios: Record<string, Scenario> = {
  'gallery-first-photo': openGallery,
  'gallery-last-photo': chainSteps(openGallery, scrollToLastPhoto),
};
