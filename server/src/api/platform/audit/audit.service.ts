import { getTimestamp } from '#clock.js';
import { ApiError } from '#http/api-error.js';
import type { AuditedRequest } from '#http/route-services.js';
import type { AuditedPart } from '#http/route.js';
import { listAuditChanges } from './audit-changes.js';
import { deleteAuditEntry, insertAuditEntry, updateAuditOutcome } from './audit.repository.js';

interface OpenEntry {
  id: string;
  partsBefore: AuditedPart[] | undefined;
}

/** Returns `Seller application 3` for `/operator/seller-applications/3/approve`, or '' for a path without an id. */
function getPathSubject(path: string): string {
  const [, noun, id] = /^\/operator\/([a-z-]+)s\/(\d+)/.exec(path) ?? [];
  return noun === undefined || id === undefined
    ? ''
    : `${noun.charAt(0).toUpperCase()}${noun.slice(1).replaceAll('-', ' ')} ${id}`;
}

function openEntry({ route, input, operatorId, path }: AuditedRequest): OpenEntry {
  const { context, body } = input;
  const partsBefore = route.audit?.readParts?.(input);
  const id = insertAuditEntry(context.database, {
    operatorId,
    operationId: route.operationId,
    summary: route.summary,
    path,
    details: Object.fromEntries((route.auditFields ?? []).map((field) => [field, body?.[field]])),
    createdAt: getTimestamp(context.clock),
  });
  return { id, partsBefore };
}

/** Records what the write changed, or deletes the entry if it changed nothing. */
function closeEntry({ route, input, path }: AuditedRequest, entry: OpenEntry, result: unknown): void {
  const { database } = input.context;
  const subject = route.audit?.getSubject ? route.audit.getSubject(result, input) : getPathSubject(path);
  const partsAfter = route.audit?.readParts?.(input);
  const changes = partsAfter && listAuditChanges(entry.partsBefore ?? [], partsAfter);
  if (subject === undefined || changes?.length === 0) {
    deleteAuditEntry(database, entry.id);
  } else {
    updateAuditOutcome(database, { id: entry.id, subject, changes: changes ?? [] });
  }
}

/** Commits the write and its audit entry together, so a crash or a full disk leaves both or neither. */
export function runAuditedWrite(request: AuditedRequest): unknown {
  return request.input.context.database.runTransaction(() => {
    const entry = openEntry(request);
    const result = request.route.handler(request.input);
    closeEntry(request, entry, result);
    return result;
  });
}

/** The write commits in several steps, so the entry is committed first and an interrupted write is still recorded. */
export async function runAuditedMultiStepWrite(request: AuditedRequest): Promise<unknown> {
  const { database } = request.input.context;
  const entry = openEntry(request);
  try {
    const result = await request.route.handler(request.input);
    await database.waitUntilWritable();
    closeEntry(request, entry, result);
    return result;
  } catch (error) {
    if (error instanceof ApiError) {
      await database.waitUntilWritable();
      deleteAuditEntry(database, entry.id);
    }
    throw error;
  }
}
