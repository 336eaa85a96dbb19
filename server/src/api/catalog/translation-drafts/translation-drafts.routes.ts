import { defineRoute } from '#http/route.js';
import {
  translationAvailabilitySchema,
  translationDraftSchema,
  translationSourceSchema,
} from './translation-drafts.schema.js';
import { draftTranslation } from './translation-drafts.service.js';

export const translationDraftRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/translation-drafts/availability',
    operationId: 'getTranslationAvailability',
    summary: 'Get whether translations can be drafted',
    access: 'operator',
    response: translationAvailabilitySchema,
    handler: ({ context }) => ({ isAvailable: context.productTranslator !== undefined }),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/translation-drafts',
    operationId: 'draftTranslation',
    summary: "Draft an Arabic translation of a product's text",
    access: 'operator',
    isReadOnly: true,
    body: translationSourceSchema,
    response: translationDraftSchema,
    handler: ({ context, body }) => draftTranslation(context, body),
  }),
];
