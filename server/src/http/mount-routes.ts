import type { Express, Request, RequestHandler, Response } from 'express';
import type { AppContext } from '#context.js';
import { authorizeRequest, createAuthenticator, createRateLimiter } from './access.js';
import { parseInput } from './parse-input.js';
import { parsePathParams, readBody } from './request-input.js';
import type { RouteServices } from './route-services.js';
import type { FileResponse, Route, RouteInput } from './route.js';
import { idempotencyHeadersSchema } from './schemas.js';

function sendResult(route: Route, response: Response, result: unknown): void {
  response.setHeader('Cache-Control', 'private, no-store');
  if (route.response === undefined) {
    response.status(204).end();
  } else if (typeof route.response === 'string') {
    const { content, status = 200, fileName, headers } = result as FileResponse;
    if (fileName !== undefined) {
      response.attachment(fileName);
    }
    response
      .status(status)
      .type(route.response)
      .set(headers ?? {})
      .send(content);
  } else {
    response.json(result);
  }
}

function runAuditedHandler(
  route: Route,
  input: RouteInput,
  requestPath: string,
  services: RouteServices,
): unknown {
  const { user } = input;
  if (route.access !== 'operator' || route.method === 'get' || user === undefined) {
    return route.handler(input);
  }
  const runWrite = route.isMultiStepWrite ? services.runAuditedMultiStepWrite : services.runAuditedWrite;
  return runWrite({ route, input, operatorId: user.id, path: requestPath });
}

function createRouteHandler(route: Route, context: AppContext, services: RouteServices): RequestHandler {
  return async (request: Request, response: Response) => {
    response.locals.operationId = route.operationId;

    // Access is checked before the body is read, so an anonymous client cannot fill memory with an upload.
    const user = authorizeRequest(route.access, request, response);
    const params = parsePathParams(route, request);
    const query = route.query && parseInput(route.query, request.query);
    const headers = route.headers && parseInput(route.headers, request.headers);
    const idempotencyKey =
      route.idempotency && parseInput(idempotencyHeadersSchema, request.headers)['idempotency-key'];
    const file = await readBody(route, request, response);
    const body = route.body && parseInput(route.body, request.body ?? {});
    const getOrigin = (): string => `${request.protocol}://${request.host}`;

    const input = { context, user, params, query, headers, body, file, getOrigin };
    const runHandler = (): unknown => runAuditedHandler(route, input, request.path, services);
    const result =
      idempotencyKey === undefined
        ? runHandler()
        : services.runIdempotentWrite(route, input, idempotencyKey, runHandler);
    sendResult(route, response, await result);
  };
}

export function mountRoutes(
  app: Express,
  routes: Route[],
  context: AppContext,
  services: RouteServices,
): void {
  const guards = [
    createAuthenticator(context, services),
    createRateLimiter(context.config.rateLimitPerMinute),
  ];
  for (const route of routes) {
    app[route.method](
      route.path,
      route.isRateLimitExempt ? [] : guards,
      createRouteHandler(route, context, services),
    );
  }
}
