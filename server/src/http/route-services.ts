import type { AppContext } from '#context.js';
import type { AuthenticatedUser } from '#roles.js';
import type { Route, RouteInput } from './route.js';

export interface AuditedRequest {
  route: Route;
  input: RouteInput;
  operatorId: string;
  path: string;
}

/** The feature code that every route depends on. app.ts supplies it, so http/ imports no feature. */
export interface RouteServices {
  authenticateAccessToken: (context: AppContext, accessToken: string) => AuthenticatedUser | undefined;
  runAuditedWrite: (request: AuditedRequest) => unknown;
  runAuditedMultiStepWrite: (request: AuditedRequest) => Promise<unknown>;
  runIdempotentWrite: (route: Route, input: RouteInput, key: string, write: () => unknown) => unknown;
}
