import type { Request, Response } from 'express';
import type { AppContext } from '#context.js';
import { SerializedJson } from '#serialized-json.js';
import type { Locale } from '#text/localized-text.js';
import { authorizeRequest, getClientAddress, getClientKey } from './access.js';
import type { QueueLimits } from './limits/fair-queue.js';
import type { RouteLimiter } from './limits/route-limiter.js';
import type { TurnScheduler } from './limits/turn-scheduler.js';
import { parseInput } from './parse-input.js';
import { parsePathParams, readBody } from './request-input.js';
import type { RouteServices } from './route-services.js';
import type { FileResponse, Route, RouteInput } from './route.js';
import { idempotencyHeadersSchema } from './schemas.js';

/** One request, with everything that handling it needs. */
interface Exchange {
  route: Route;
  request: Request;
  response: Response;
  context: AppContext;
  services: RouteServices;
  limiter: RouteLimiter;
  turnScheduler: TurnScheduler;
}

function isWrite({ method, isReadOnly }: Route): boolean {
  return method !== 'get' && !isReadOnly;
}

export function getAcceptedLocale(request: Request): Locale {
  return request.acceptsLanguages('en', 'ar') === 'ar' ? 'ar' : 'en';
}

export function sendFile(response: Response, contentType: string, file: FileResponse): void {
  const { content, status = 200, fileName, headers = {} } = file;
  if (fileName !== undefined) {
    response.attachment(fileName);
  }
  response.status(status).type(contentType).set(headers).send(content);
}

function sendResult(route: Route, response: Response, result: unknown): void {
  response.setHeader('Cache-Control', 'private, no-store');
  if (route.response === undefined) {
    response.status(204).end();
  } else if (typeof route.response === 'string') {
    sendFile(response, route.response, result as FileResponse);
  } else {
    // response.json would parse its own Content-Type and copy the body, for a twentieth of a product page's time.
    const body = result instanceof SerializedJson ? result.bytes : JSON.stringify(result);
    response.setHeader('Content-Type', 'application/json; charset=utf-8').end(body);
  }
}

function runAuditedHandler(
  route: Route,
  input: RouteInput,
  requestPath: string,
  services: RouteServices,
): unknown {
  const { user } = input;
  const isAudited = route.access === 'operator' || route.access === 'seller';
  if (!isAudited || !isWrite(route) || user === undefined) {
    return route.handler(input);
  }
  const runWrite = route.isMultiStepWrite ? services.runAuditedMultiStepWrite : services.runAuditedWrite;
  return runWrite({ route, input, operatorId: user.id, path: requestPath });
}

/** Checks the quota inside the idempotent write, so that a replay is neither counted nor refused. */
async function runHandler(
  { route, request, services, limiter }: Exchange,
  input: RouteInput,
  idempotencyKey: string | undefined,
): Promise<unknown> {
  if (isWrite(route)) {
    await input.context.database.waitUntilWritable();
  }
  let releaseQuota: (() => void) | undefined;
  const write = (): unknown => {
    releaseQuota = limiter.reserveQuota(route, input.user, input.getClientAddress);
    return runAuditedHandler(route, input, request.path, services);
  };
  try {
    return await (idempotencyKey === undefined
      ? write()
      : services.runIdempotentWrite(route, input, idempotencyKey, write));
  } catch (error) {
    releaseQuota?.();
    throw error;
  }
}

/** Skips operation if the client has disconnected while it was queued. */
function runQueued(
  { request, response, limiter }: Exchange,
  limits: QueueLimits | undefined,
  operation: () => Promise<void>,
): Promise<void> {
  if (limits === undefined) {
    return operation();
  }
  return limiter
    .getQueue(limits)
    .runOperation(getClientKey(request, response), () => (response.closed ? Promise.resolve() : operation()));
}

async function serveRequest(exchange: Exchange): Promise<void> {
  const { route, request, response, context, turnScheduler } = exchange;
  response.locals.operationId = route.operationId;

  // Access is checked before the body is read, so an anonymous client cannot fill memory with an upload.
  const user = authorizeRequest(route.access, request, response);
  const params = parsePathParams(route, request);
  const query = route.query && parseInput(route.query, request.query);
  const headers = route.headers && parseInput(route.headers, request.headers);
  const idempotencyKey =
    route.idempotency && parseInput(idempotencyHeadersSchema, request.headers)['idempotency-key'];

  await runQueued(exchange, route.upload?.queue, async () => {
    const file = await readBody(route, request, response);
    await turnScheduler.waitForTurn(getClientKey(request, response));
    const input: RouteInput = {
      context,
      user,
      params,
      query,
      headers,
      body: route.body && parseInput(route.body, request.body ?? {}),
      file,
      getOrigin: () => `${request.protocol}://${request.host}`,
      getClientAddress: () => getClientAddress(request),
      getAcceptedLocale: () => getAcceptedLocale(request),
    };
    await runQueued(exchange, route.needsQueue?.(query) === false ? undefined : route.queue, async () => {
      sendResult(route, response, await runHandler(exchange, input, idempotencyKey));
    });
  });
}

/** Node would read the unread body at full speed, ahead of other clients' requests. */
function discardBody({ request, response, turnScheduler }: Exchange): void {
  const turnKey = `${getClientKey(request, response)} body`;
  request.on('data', () => {
    request.pause();
    void Promise.resolve(turnScheduler.waitForTurn(turnKey)).then(() => request.resume());
  });
}

export async function handleRequest(exchange: Exchange): Promise<void> {
  try {
    await serveRequest(exchange);
  } catch (error) {
    if (exchange.route.upload !== undefined) {
      discardBody(exchange);
    }
    throw error;
  }
}
