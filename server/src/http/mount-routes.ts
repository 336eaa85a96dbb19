import type { Express } from 'express';
import type { AppContext } from '#context.js';
import { createAuthenticator, createRateLimiter } from './access.js';
import { RouteLimiter } from './limits/route-limiter.js';
import { TurnScheduler } from './limits/turn-scheduler.js';
import { handleRequest } from './request-handling.js';
import type { RouteServices } from './route-services.js';
import type { Route } from './route.js';

export function mountRoutes(
  app: Express,
  routes: Route[],
  context: AppContext,
  services: RouteServices,
): void {
  const { rateLimitPerMinute } = context.config;
  const guards = [createAuthenticator(context, services), createRateLimiter(rateLimitPerMinute)];
  const limiter = new RouteLimiter(context.clock, rateLimitPerMinute);
  const turnScheduler = new TurnScheduler();
  for (const route of routes) {
    app[route.method](route.path, ...(route.isRateLimitExempt ? [] : guards), (request, response) =>
      handleRequest({ route, request, response, context, services, limiter, turnScheduler }),
    );
  }
}
