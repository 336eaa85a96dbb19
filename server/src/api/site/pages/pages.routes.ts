import { policyNameSchema } from '#api/trust/policies/policies.schema.js';
import { idParamsSchema } from '#http/schemas.js';
import { FOOTER_PAGES } from '../layout/layout.js';
import { definePageRoute } from '../layout/page-route.js';
import { buildRecipientPage, deletionFormSchema, submitDeletionForm } from './deletion-page.js';
import { buildLandingPage } from './landing-page.js';
import { buildPolicyPage } from './policy-pages.js';
import { buildProductPage, buildStorePage } from './share-pages.js';

export const sitePageRoutes = [
  definePageRoute({
    path: '/share/products/:id',
    operationId: 'getProductSharePage',
    summary: 'Get the web page of a shared product link',
    params: idParamsSchema,
    buildPage: ({ context, params, locale, getOrigin }) =>
      buildProductPage(context.database, { id: params.id, locale, origin: getOrigin() }),
  }),
  definePageRoute({
    path: '/share/stores/:id',
    operationId: 'getStoreSharePage',
    summary: 'Get the web page of a shared store link',
    params: idParamsSchema,
    buildPage: ({ context, params, locale, getOrigin }) =>
      buildStorePage(context.database, { id: params.id, locale, origin: getOrigin() }),
  }),
  definePageRoute({
    path: '/',
    operationId: 'getLandingPage',
    summary: 'Get the landing page',
    buildPage: ({ context, locale }) => buildLandingPage(context.database, locale),
  }),
  ...policyNameSchema.options.map((name) =>
    definePageRoute({
      path: FOOTER_PAGES[name].path,
      operationId: `get${FOOTER_PAGES[name].title.en}Page`,
      summary: `Get the ${name} page`,
      buildPage: ({ context, locale, query }) =>
        buildPolicyPage(context.database, locale, name, query.version),
    }),
  ),
  definePageRoute({
    path: FOOTER_PAGES.deletion.path,
    operationId: 'getAccountDeletionPage',
    summary: 'Get the page that deletes an account',
    buildPage: ({ locale }) => buildRecipientPage(locale),
  }),
  definePageRoute({
    path: FOOTER_PAGES.deletion.path,
    operationId: 'submitAccountDeletionForm',
    summary: 'Send a deletion code, or delete an account with it',
    body: deletionFormSchema,
    buildPage: ({ context, locale, body, getClientAddress }) =>
      submitDeletionForm(context, locale, body, getClientAddress()),
  }),
];
