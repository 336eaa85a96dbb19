import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButtons, pressControl } from '../support/actions';
import { API_URL, createProduct } from '../support/api';
import { createFakeDevice } from '../support/device';
import { renderApp } from '../support/renderApp';

it("opens the privacy page for a guest, in the app's language", async () => {
  const { device } = await renderApp({ path: 'profile', locale: 'ar' });

  await pressControl('الخصوصية', 'link');

  expect(device.deviceSystem.openUrl).toHaveBeenCalledWith(`${API_URL}/privacy?lang=ar`);
});

it('links the terms from Welcome', async () => {
  const { device } = await renderApp({ isFirstLaunch: true });

  await pressControl('Terms', 'link');

  expect(device.deviceSystem.openUrl).toHaveBeenCalledWith(`${API_URL}/terms?lang=en`);
});

it("opens a product from the site's link", async () => {
  const { id } = await createProduct();

  await renderApp({ linkPrefix: `${API_URL}/share/`, path: `products/${id}?lang=en` });

  expect(await screen.findByRole('button', { name: 'Ask AI' })).toBeOnTheScreen();
});

it('sends a build below the minimum version to its store', async () => {
  const { device } = await renderApp({ device: { ...createFakeDevice(null), appVersion: '0.9.0' } });

  await pressButtons('Update now');

  expect(device.deviceSystem.openUrl).toHaveBeenCalledWith(`https://example.com/${Platform.OS}`);
});
