import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { MINUTE_MS } from '#clock.js';
import type { AppContext } from '#context.js';
import type { AuthenticatedUser } from '#roles.js';
import { ApiError } from './api-error.js';
import type { RouteServices } from './route-services.js';
import type { Access } from './route.js';

const BEARER_PATTERN = /^Bearer (.+)$/i;

function getRequestUser(response: Response): AuthenticatedUser | undefined {
  return response.locals.user as AuthenticatedUser | undefined;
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
    // Lebanese carriers put many shoppers behind one IP address.
    keyGenerator: (request, response) => getRequestUser(response)?.id ?? ipKeyGenerator(request.ip ?? ''),
    handler: (_request, response, next) => {
      response.set('Retry-After', '60');
      next(new ApiError('rate_limited', `at most ${limitPerMinute} requests a minute are allowed`));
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
  return user;
}
