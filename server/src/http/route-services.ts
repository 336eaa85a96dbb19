import type { AppContext } from '#context.js';
import type { Database } from '#database/database.js';
import type { AuthenticatedUser } from '#roles.js';
import type { Route, RouteInput } from './route.js';

export interface NewAuditEntry {
  operatorId: string;
  operationId: string;
  summary: string;
  path: string;
  details: Record<string, unknown>;
  createdAt: string;
}

/** The feature code that every route depends on. app.ts supplies it, so http/ imports no feature. */
export interface RouteServices {
  authenticateAccessToken: (context: AppContext, accessToken: string) => AuthenticatedUser | undefined;
  runAuditedWrite: (database: Database, entry: NewAuditEntry, write: () => unknown) => unknown;
  runAuditedMultiStepWrite: (
    database: Database,
    entry: NewAuditEntry,
    write: () => unknown,
  ) => Promise<unknown>;
  runIdempotentWrite: (route: Route, input: RouteInput, key: string, write: () => unknown) => unknown;
}
