import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { createExpoServices } from '../src/services/createExpoServices';
import { BrowserPreview, installBrowserShims } from './BrowserPreview';
import { createBrowserServices } from './createBrowserServices';
import { getDevApiUrl } from './getDevApiUrl';

if (Platform.OS === 'web') {
  installBrowserShims();
  const services = createBrowserServices(getDevApiUrl(window.location.href));
  registerRootComponent(() => createElement(BrowserPreview, { services }));
} else {
  const services = createExpoServices({ apiUrl: getDevApiUrl(import.meta.url) });
  registerRootComponent(() => createElement(App, { services }));
}
