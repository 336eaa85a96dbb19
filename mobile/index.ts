import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createExpoServices } from './src/services/createExpoServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
}

const services = createExpoServices({ apiUrl, sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN });
registerRootComponent(() => createElement(App, { services }));
