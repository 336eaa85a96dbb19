import * as api from 'wislet-client/api';
import { chainSteps, openScreen, type Scenario } from './scenario.js';

const SITE_PATHS = {
  'site-landing': '/',
  'site-privacy': '/privacy',
  'site-terms': '/terms',
  'site-returns': '/returns-policy',
  'site-contact': '/contact',
  'site-delete-account': '/delete-account',
  'site-store': '/share/stores/7',
};

function openSitePage(path: string): Scenario {
  return async ({ page, apiUrl, locale }, { operatorToken }) => {
    const body = { appStoreUrl: 'https://example.com/ios', playStoreUrl: 'https://example.com/android' };
    await api.updateSettings({ auth: operatorToken, body });
    await page.goto(`${apiUrl}${path}?lang=${locale}`);
  };
}

function openSignInDetails(...buttonKeys: string[]): Scenario {
  return openScreen('shopper', '/profile', 'signInDetails.title', ...buttonKeys);
}

export const trustScenarios: Record<string, Scenario> = {
  ...Object.fromEntries(Object.entries(SITE_PATHS).map(([name, path]) => [name, openSitePage(path)])),
  'site-product': (app, fixtures) => openSitePage(`/share/products/${fixtures.shirtId}`)(app, fixtures),
  'sign-in-details': openSignInDetails(),
  'sign-in-details-email': openSignInDetails('signIn.email'),
  'sign-in-details-password': openSignInDetails('signIn.password'),
  'profile-policies': chainSteps(openScreen('shopper', '/profile'), (app) => app.scrollToEnd()),
  'comment-held': async (app, fixtures) => {
    await app.openPath('/posts/1', await fixtures.registerShopper());
    await app.fillField('social.commentPlaceholder', {
      en: 'Call me on 03 123 456',
      ar: 'اتصلوا فيي ٠٣١٢٣٤٥٦',
    });
    await app.pressButtons('common.send');
    await app.waitForText('social.underReview');
  },
  'update-required': async (app) => {
    const json = { isRequired: true, storeUrl: 'https://example.com/android' };
    await app.page.route('**/app-update?*', (route) => route.fulfill({ json }));
    await app.openPath('/');
    await app.waitForText('update.title');
  },
};
