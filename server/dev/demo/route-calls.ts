// Operators and sellers write through their routes, which is what fills the audit log.
import { runAuditedWrite } from '#api/platform/audit/audit.service.js';
import { apiRoutes } from '#api/routes.js';
import type { AppContext } from '#context.js';
import { requireFound } from '#http/api-error.js';
import type { RouteInput } from '#http/route.js';
import type { AuthenticatedUser } from '#roles.js';
import type { DemoContext } from './context.js';

interface RouteRequest {
  /** The path's `:id`. */
  id?: string;
  body?: object;
}

function callRoute(
  context: AppContext,
  user: AuthenticatedUser,
  operationId: string,
  { id = '', body = {} }: RouteRequest,
): { id: string } {
  const route = requireFound(
    apiRoutes.find((candidate) => candidate.operationId === operationId),
    `route ${operationId}`,
  );
  const input: RouteInput = {
    context,
    user,
    params: route.params?.parse({ id }),
    query: route.query?.parse({}),
    headers: undefined,
    body: route.body?.parse(body),
    file: undefined,
    getOrigin: () => 'http://localhost',
    getClientAddress: () => '127.0.0.1',
    getAcceptedLocale: () => 'en',
  };
  const path = route.path.replace(':id', id);
  return runAuditedWrite({ route, input, operatorId: user.id, path }) as { id: string };
}

/** operationId names a route with a synchronous handler. Returns its response. */
export function callAsOperator(
  context: AppContext & Pick<DemoContext, 'operatorId'>,
  operationId: string,
  request: RouteRequest,
): { id: string } {
  const operator = { id: context.operatorId, role: 'operator', sessionId: '', storeId: null } as const;
  return callRoute(context, operator, operationId, request);
}

export function callAsSeller(
  context: DemoContext,
  storeId: string,
  operationId: string,
  request: RouteRequest,
): { id: string } {
  const id = requireFound(context.sellerIdsByStoreId.get(storeId), `seller of store ${storeId}`);
  return callRoute(context, { id, role: 'shopper', sessionId: '', storeId }, operationId, request);
}
