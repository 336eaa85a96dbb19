import { hash } from 'node:crypto';
import { hashWithSecretKey } from '#api/accounts/auth/hashes.js';
import { DAY_MS, getTimestamp, MINUTE_MS } from '#clock.js';
import { ApiError } from '#http/api-error.js';
import type { Route, RouteInput } from '#http/route.js';
import { findStoredKey, upsertStoredKey } from './idempotency.repository.js';

// A guest's key can replay a sign-in, so it lasts no longer than a verification code.
const KEY_LIFETIMES_MS = { user: 7 * DAY_MS, guest: 10 * MINUTE_MS };

/** The multi-step writes in progress. A duplicate waits for its original instead of running beside it. */
const pendingWritesByKeyHash = new Map<string, Promise<unknown>>();

interface KeyedRequest {
  route: Route;
  input: RouteInput;
  keyHash: string;
  requestHash: string;
}

function hashRequest({ operationId }: Route, { context, params, body, file }: RouteInput): string {
  const fileHash = file && hash('sha256', file.content);
  return hashWithSecretKey(context, JSON.stringify([operationId, params, body, fileHash]));
}

/** Returns undefined if no request with this key has succeeded. */
function findRecordId({ input: { context, user }, keyHash, requestHash }: KeyedRequest): string | undefined {
  const storedKey = findStoredKey(context.database, keyHash, getTimestamp(context.clock));
  if (storedKey !== undefined && storedKey.requestHash !== requestHash) {
    // Guests share one key scope, so a guest's key may be another guest's.
    const extensions =
      user !== undefined && storedKey.recordId !== '' ? { recordId: storedKey.recordId } : {};
    throw new ApiError('idempotency_key_reused', 'Idempotency-Key was used with another request', extensions);
  }
  return storedKey?.recordId;
}

function storeKey(
  { route, input: { context, user }, keyHash, requestHash }: KeyedRequest,
  result: unknown,
): void {
  upsertStoredKey(context.database, {
    keyHash,
    requestHash,
    recordId: route.idempotency?.getRecordId?.(result) ?? '',
    expiresAt: getTimestamp(context.clock, KEY_LIFETIMES_MS[user === undefined ? 'guest' : 'user']),
  });
}

function runSingleStepWrite(request: KeyedRequest, write: () => unknown): unknown {
  return request.input.context.database.runTransaction(() => {
    const result = write();
    storeKey(request, result);
    return result;
  });
}

async function runMultiStepWrite(request: KeyedRequest, write: () => unknown): Promise<unknown> {
  const result = await write();
  await request.input.context.database.waitUntilWritable();
  storeKey(request, result);
  return result;
}

/** Runs write at most once per user and key. A write that throws does not use up its key. */
export async function runIdempotentWrite(
  route: Route,
  input: RouteInput,
  key: string,
  write: () => unknown,
): Promise<unknown> {
  const keyHash = hashWithSecretKey(input.context, `${input.user?.id ?? ''}:${key}`);
  const request = { route, input, keyHash, requestHash: hashRequest(route, input) };
  while (pendingWritesByKeyHash.has(keyHash)) {
    await Promise.allSettled([pendingWritesByKeyHash.get(keyHash)]);
  }

  const recordId = findRecordId(request);
  if (recordId !== undefined) {
    return route.idempotency?.replayRequest(input, recordId);
  }
  if (!route.isMultiStepWrite) {
    return runSingleStepWrite(request, write);
  }
  const pendingWrite = runMultiStepWrite(request, write).finally(() =>
    pendingWritesByKeyHash.delete(keyHash),
  );
  pendingWritesByKeyHash.set(keyHash, pendingWrite);
  return pendingWrite;
}
