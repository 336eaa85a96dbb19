import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { MINUTE_MS } from '#clock.js';
import type { AppContext } from '#context.js';
import type { AuthenticatedUser } from '#roles.js';
import { ApiError, createLimitError } from './api-error.js';
import type { RouteServices } from './route-services.js';
import type { Access } from './route.js';

const BEARER_PATTERN = /^Bearer (.+)$/i;

function getRequestUser(response: Response): AuthenticatedUser | undefined {
  return response.locals.user as AuthenticatedUser | undefined;
}

/** An IPv6 address is reduced to its /56 subnet, which is what one subscriber controls. */
export function getClientAddress(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

/** Identifies a signed-in client by its user, because Lebanese carriers put many shoppers behind one IP address. */
export function getClientKey(request: Request, response: Response): string {
  response.locals.clientKey ??= getRequestUser(response)?.id ?? getClientAddress(request);
  return response.locals.clientKey as string;
}

/** Resolves the bearer token on every route, because the rate limit keys on the user where there is one. */
export function createAuthenticator(
  context: AppContext,
  { authenticateAccessToken }: RouteServices,
): RequestHandler {
  return (request, response, next) => {
    const accessToken = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    response.locals.user =
      accessToken === undefined ? undefined : authenticateAccessToken(context, accessToken);
    next();
  };
}

export function createRateLimiter(limitPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: limitPerMinute,
    legacyHeaders: false,
    validate: false,
    keyGenerator: getClientKey,
    handler: (_request, _response, next) => {
      next(
        createLimitError(
          'rate_limited',
          `at most ${limitPerMinute} requests a minute are allowed`,
          MINUTE_MS,
        ),
      );
    },
  });
}

/** Returns the user that the route's handler receives, or throws a 401 or 403. */
export function authorizeRequest(
  access: Access,
  request: Request,
  response: Response,
): AuthenticatedUser | undefined {
  if (access === 'public' || (access === 'optional' && request.headers.authorization === undefined)) {
    return undefined;
  }
  const user = getRequestUser(response);
  if (user === undefined) {
    throw new ApiError('unauthenticated', 'the Authorization header must hold a valid bearer token');
  }
  if (access === 'operator' && user.role !== 'operator') {
    throw new ApiError('forbidden', 'this route requires the operator role');
  }
  if (access === 'seller' && user.storeId === null) {
    throw new ApiError('forbidden', 'this route requires membership of a store');
  }
  return user;
}
