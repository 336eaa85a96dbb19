import express, { type Express } from 'express';
import { authenticateAccessToken } from './api/accounts/auth/sessions.service.js';
import { runAuditedMultiStepWrite, runAuditedWrite } from './api/platform/audit/audit.service.js';
import { runIdempotentWrite } from './api/platform/idempotency/idempotency.service.js';
import { apiRoutes } from './api/routes.js';
import { createFontRouter } from './api/site/layout/fonts.js';
import { createMissingPageHandler } from './api/site/pages/missing-page.js';
import type { AppContext } from './context.js';
import { createConsoleRouter } from './http/console-router.js';
import { createErrorHandler, rejectUnknownRoute } from './http/error-handler.js';
import { mountRoutes } from './http/mount-routes.js';
import { setSecurityHeaders } from './http/security-headers.js';

export function createApp(context: AppContext): Express {
  const app = express();
  app.set('trust proxy', context.config.trustProxy);
  // API responses hold prices and stock and are never cached, so an ETag would only cost a hash.
  app.disable('etag');
  app.disable('x-powered-by');

  app.use('/console', createConsoleRouter());
  app.use(setSecurityHeaders);
  mountRoutes(app, apiRoutes, context, {
    authenticateAccessToken,
    runAuditedWrite,
    runAuditedMultiStepWrite,
    runIdempotentWrite,
  });
  app.use(createFontRouter());
  app.use(rejectUnknownRoute);
  app.use(createMissingPageHandler(context.database));
  app.use(createErrorHandler(context.logger));
  return app;
}
