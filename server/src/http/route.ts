import type { z } from 'zod';
import type { AppContext } from '#context.js';
import type { AuthenticatedUser, Seller } from '#roles.js';
import type { SerializedJson } from '#serialized-json.js';
import type { Locale } from '#text/localized-text.js';
import type { QueueLimits } from './limits/fair-queue.js';

/**
 * public: needs no token. optional: uses the token if one is sent.
 * shopper: any signed-in user. seller: a member of a store. operator: a user with the operator role.
 */
export type Access = 'public' | 'optional' | 'shopper' | 'seller' | 'operator';

interface UserByAccess {
  public: undefined;
  optional: AuthenticatedUser | undefined;
  shopper: AuthenticatedUser;
  seller: Seller;
  operator: AuthenticatedUser;
}

export interface UploadedFile {
  name: string;
  content: Buffer;
}

export interface FileResponse {
  content: Buffer | string;
  /** Defaults to 200. */
  status?: number;
  /** Sends the file as an attachment. */
  fileName?: string;
  /** Overrides headers; Cache-Control defaults to `private, no-store`. */
  headers?: Record<string, string>;
}

interface UploadLimit {
  maxBytes: number;
  /** A request holds a slot from before its body is read, so concurrency × maxBytes bounds the files in memory. */
  queue: QueueLimits;
}

/** The most writes that can succeed in a window. Operators have no quota. */
interface Quota {
  perUser?: number;
  /** For all the users of one IP address, which can be a carrier's. */
  perAddress?: number;
  /** Defaults to a day. */
  windowMs?: number;
}

type ObjectSchema = z.ZodObject | undefined;
type Output<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;
// eslint's no-invalid-void-type allows void only as a return type.
type NoContent = ReturnType<() => void>;
type HandlerResult<Response> = Response extends z.ZodType
  ? z.output<Response>
  : Response extends string
    ? FileResponse
    : NoContent;

type Awaitable<Value> = Value | Promise<Value>;

interface HandlerInput<RouteAccess extends Access, Params, Query, Headers, Body, Upload> {
  context: AppContext;
  user: UserByAccess[RouteAccess];
  params: Output<Params>;
  query: Output<Query>;
  headers: Output<Headers>;
  body: Output<Body>;
  file: Upload extends UploadLimit ? UploadedFile : undefined;
  /** Returns the scheme and host that the client used. */
  getOrigin: () => string;
  getClientAddress: () => string;
  /** Returns the locale that Accept-Language prefers, or `en`. */
  getAcceptedLocale: () => Locale;
}

interface Idempotency<Input, Result> {
  /** Returns the value that is stored with the key and passed to replayRequest. Never personal data. */
  getRecordId?(result: Result): string;
  /** Runs instead of the handler for a request that has already succeeded. It returns the record's current state. */
  replayRequest(input: Input, recordId: string): Awaitable<Result>;
}

/** A record, or a part of one such as a variant, as the audit log compares it. */
export interface AuditedPart {
  /** Absent for the record's own fields. */
  name?: string;
  values: object;
  /** The log keeps which fields changed, and not their values. */
  isPersonal?: boolean;
}

interface Audit<Input, Result> {
  /** Names what was written, such as `W-10012`. undefined means that nothing was. Never personal data. */
  getSubject?(result: Result, input: Input): string | undefined;
  /** Runs before and after the handler. The entry lists the values that differ. */
  readParts?(input: Input): AuditedPart[];
}

export interface Route<
  RouteAccess extends Access = Access,
  Params extends ObjectSchema = ObjectSchema,
  Query extends ObjectSchema = ObjectSchema,
  Headers extends ObjectSchema = ObjectSchema,
  Body extends ObjectSchema = ObjectSchema,
  Upload extends UploadLimit | undefined = UploadLimit | undefined,
  Response extends z.ZodType | string | undefined = z.ZodType | string | undefined,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  operationId: string;
  /** An imperative phrase. It documents the route, and labels an operator write in the audit log. */
  summary: string;
  access: RouteAccess;
  params?: Params;
  query?: Query;
  /** Keys are lower case. */
  headers?: Headers;
  body?: Body;
  /** The body is URL-encoded, as an HTML form sends it. */
  hasFormBody?: boolean;
  /** Makes the request multipart: one part named `file`, and body's fields as text parts. */
  upload?: Upload;
  /** A schema for JSON, a content type for a FileResponse, or absent for 204 No Content. */
  response?: Response;
  /** The body fields that the audit log keeps for an operator's or a seller's write. Never a shopper's personal data. */
  auditFields?: string[];
  /** What such a write changed; one that changed nothing has no entry. The subject defaults to the path's record. */
  audit?: Audit<HandlerInput<RouteAccess, Params, Query, Headers, Body, Upload>, HandlerResult<Response>>;
  /**
   * Required if the handler of an audited or idempotent write returns a promise, or must keep a write when it
   * throws. Any other such handler runs in one transaction with its audit entry and its key.
   */
  isMultiStepWrite?: boolean;
  /** For a POST that writes nothing, and so need not wait for the write lock. */
  isReadOnly?: boolean;
  isRateLimitExempt?: boolean;
  /** Required if a shopper's write stores a record whose number nothing else limits. */
  quota?: Quota;
  /** Required if the handler uses a worker thread or libuv's thread pool. */
  queue?: QueueLimits;
  /** Defaults to true. */
  needsQueue?(query: Output<Query>): boolean;
  handler(
    input: HandlerInput<RouteAccess, Params, Query, Headers, Body, Upload>,
  ): Awaitable<HandlerResult<Response>> | Promise<SerializedJson<HandlerResult<Response>>>;
  /** Makes the route accept an Idempotency-Key. Every write that is not safe to repeat declares it. */
  idempotency?: Idempotency<
    HandlerInput<RouteAccess, Params, Query, Headers, Body, Upload>,
    HandlerResult<Response>
  >;
}

export type RouteInput = Parameters<Route['handler']>[0];

/** For a route without a response body. */
export const NO_CONTENT_IDEMPOTENCY = { replayRequest: (): void => undefined };

/** One declaration gives a route its access check, validation, handler types and OpenAPI operation. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends ObjectSchema = undefined,
  Query extends ObjectSchema = undefined,
  Headers extends ObjectSchema = undefined,
  Body extends ObjectSchema = undefined,
  Upload extends UploadLimit | undefined = undefined,
  Response extends z.ZodType | string | undefined = undefined,
>(route: Route<RouteAccess, Params, Query, Headers, Body, Upload, Response>): Route {
  return route;
}
