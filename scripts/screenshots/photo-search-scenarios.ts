import type { ImageSearchPage } from 'wislet-client/types';
import { chainSteps, openScreen, type Scenario } from './scenario.js';

const openPhotoSheet = openScreen('guest', '/search', 'search.byPhoto');

const pickPhoto: Scenario = async (app, { photo }) => {
  await app.pickPhoto(photo);
  await app.page.getByRole('slider').first().waitFor();
};

const pickPageOfText: Scenario = async (app) => {
  const page = await app.page.context().newPage();
  await page.setContent('<p>The tenant shall pay the rent on the first day of each month.'.repeat(30));
  const photo = await page.screenshot();
  await page.close();
  await app.pickPhoto(photo);
};

/** Drags the top left corner inwards. Both languages must show the same part of the photo. */
const dragCorner: Scenario = async (app) => {
  await app.waitForLoading();
  const { x = 0, y = 0, height = 0 } = (await app.page.getByRole('slider').first().boundingBox()) ?? {};
  await app.page.mouse.move(x, y + height / 2);
  await app.page.mouse.down();
  await app.page.mouse.move(x + 45, y + 80, { steps: 10 });
  await app.page.mouse.up();
};

const reportNotRecognized: Scenario = async (app) => {
  const response = await app.page.request.get(`${app.apiUrl}/products`);
  const { items } = (await response.json()) as ImageSearchPage;
  await app.page.route(`${app.apiUrl}/search/image`, (route) =>
    route.fulfill({ json: { items, nextCursor: null, isRecognized: false } }),
  );
};

const submitPhoto: Scenario = async (app) => {
  await app.pressButtons('crop.search');
  await app.waitForText('search.changePhoto');
  await app.waitForLoading();
};

export const photoSearchScenarios: Record<string, Scenario> = {
  'search-photo-preview': chainSteps(openPhotoSheet, pickPhoto),
  'search-photo-crop': chainSteps(openPhotoSheet, pickPhoto, dragCorner),
  'search-photo-results': chainSteps(openPhotoSheet, pickPhoto, dragCorner, submitPhoto),
  'search-photo-not-recognized': chainSteps(reportNotRecognized, openPhotoSheet, pickPhoto, submitPhoto),
  'search-photo-no-matches': chainSteps(openPhotoSheet, pickPageOfText, submitPhoto),
};
