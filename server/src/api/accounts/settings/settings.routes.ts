import { defineRoute } from '#http/route.js';
import { getSettings } from './settings.repository.js';
import {
  appBuildSchema,
  appUpdateSchema,
  exchangeRateSchema,
  settingsEditSchema,
  settingsSchema,
} from './settings.schema.js';
import { editSettings, getAppUpdate } from './settings.service.js';

export const settingsRoutes = [
  defineRoute({
    method: 'get',
    path: '/app-update',
    operationId: 'getAppUpdate',
    summary: 'Get whether a build of the app must be updated',
    access: 'public',
    query: appBuildSchema,
    response: appUpdateSchema,
    handler: ({ context, query }) => getAppUpdate(context.database, query),
  }),
  defineRoute({
    method: 'get',
    path: '/exchange-rate',
    operationId: 'getExchangeRate',
    summary: 'Get the rate at which cents are paid in Lebanese pounds',
    access: 'public',
    response: exchangeRateSchema,
    handler: ({ context }) => ({ lbpPerUsd: getSettings(context.database).lbpPerUsd }),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/settings',
    operationId: 'getSettings',
    summary: 'Get the settings',
    access: 'operator',
    response: settingsSchema,
    handler: ({ context }) => getSettings(context.database),
  }),
  defineRoute({
    method: 'patch',
    path: '/operator/settings',
    operationId: 'updateSettings',
    summary: 'Change the settings',
    access: 'operator',
    body: settingsEditSchema,
    response: settingsSchema,
    auditFields: Object.keys(settingsSchema.shape),
    audit: { readParts: ({ context }) => [{ values: getSettings(context.database) }] },
    handler: ({ context, body }) => editSettings(context.database, body),
  }),
];
