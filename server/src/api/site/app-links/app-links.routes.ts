import { getSettings } from '#api/accounts/settings/settings.repository.js';
import { defineRoute } from '#http/route.js';
import { buildAndroidAssetLinks, buildAppleAssociation } from './app-links.js';

export const appLinkRoutes = [
  defineRoute({
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    operationId: 'getAppleAssociation',
    summary: 'Get the file that enables universal links on iOS',
    access: 'public',
    response: 'application/json',
    handler: ({ context }) => ({
      content: JSON.stringify(buildAppleAssociation(getSettings(context.database))),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/.well-known/assetlinks.json',
    operationId: 'getAndroidAssetLinks',
    summary: 'Get the file that enables app links on Android',
    access: 'public',
    response: 'application/json',
    handler: ({ context }) => ({
      content: JSON.stringify(buildAndroidAssetLinks(getSettings(context.database))),
    }),
  }),
];
