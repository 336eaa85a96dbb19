import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { createExpoServices } from '../src/services/createExpoServices';
import { BrowserPreview, installBrowserShims } from './BrowserPreview';
import { createBrowserServices } from './createBrowserServices';

const API_PORT = 3000;

if (Platform.OS === 'web') {
  installBrowserShims();
  const services = createBrowserServices(
    process.env.EXPO_PUBLIC_API_URL ?? `http://${window.location.hostname}:${API_PORT}`,
  );
  registerRootComponent(() => createElement(BrowserPreview, { services }));
} else {
  // The dev server runs on the computer that serves the bundle.
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  const services = createExpoServices({
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${API_PORT}`,
  });
  registerRootComponent(() => createElement(App, { services }));
}
