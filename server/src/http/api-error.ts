import { SECOND_MS } from '#clock.js';

/** Every error code, with its HTTP status. Clients translate the code; `detail` is for developers. */
export const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  invalid_image: 400,
  invalid_import_file: 400,
  name_reserved: 400,
  text_not_allowed: 400,

  unauthenticated: 401,
  invalid_credentials: 401,
  invalid_code: 401,
  wrong_current_password: 401,
  second_factor_required: 401,
  invalid_second_factor: 401,

  forbidden: 403,
  account_suspended: 403,
  review_not_allowed: 403,

  not_found: 404,

  invalid_state: 409,
  email_taken: 409,
  phone_taken: 409,
  name_taken: 409,
  cart_empty: 409,
  cart_full: 409,
  cart_changed: 409,
  quantity_limit_reached: 409,
  insufficient_stock: 409,
  stock_changed: 409,
  price_changed: 409,
  total_changed: 409,
  coupon_not_applicable: 409,
  address_changed: 409,
  exchange_rate_changed: 409,
  edit_conflict: 409,
  delivery_unavailable: 409,
  placed_order_limit_reached: 409,
  open_order_limit_reached: 409,
  phone_verification_required: 409,
  phone_blocked: 409,
  idempotency_key_reused: 409,
  order_status_changed: 409,
  order_changed: 409,
  invalid_transition: 409,
  return_window_closed: 409,
  return_quantity_exceeded: 409,
  return_reason_not_accepted: 409,
  return_limit_reached: 409,
  return_changed: 409,
  exchange_unavailable: 409,
  cash_changed: 409,
  collection_limit_reached: 409,
  wishlist_limit_reached: 409,
  follow_limit_reached: 409,
  application_active: 409,
  reapplication_too_early: 409,
  ticket_closed: 409,
  ticket_changed: 409,
  report_already_reviewed: 409,
  case_changed: 409,
  submission_changed: 409,
  balance_changed: 409,
  already_member: 409,

  payload_too_large: 413,

  rate_limited: 429,
  quota_reached: 429,
  code_requested_too_soon: 429,
  code_limit_reached: 429,
  question_limit_reached: 429,
  upload_limit_reached: 429,
  reply_limit_reached: 429,

  internal_error: 500,
  sms_unavailable: 503,
  email_unavailable: 503,
  assistant_unavailable: 503,
  server_busy: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    detail: string,
    /** Further members of the problem+json body; problemSchema lists them. */
    readonly extensions: Record<string, unknown> = {},
  ) {
    super(detail);
  }
}

export function createValidationError(path: string, message: string): ApiError {
  return new ApiError('validation_failed', `${path}: ${message}`, { errors: [{ path, message }] });
}

/** For a limit that ends after delayMs. The response gets a Retry-After header. */
export function createLimitError(code: ErrorCode, detail: string, delayMs: number): ApiError {
  return new ApiError(code, detail, { retryAfterSeconds: Math.max(1, Math.ceil(delayMs / SECOND_MS)) });
}

/** Throws a 404 that names the resource by description, such as `order 12`. */
export function assertFound(isFound: boolean, description: string): asserts isFound {
  if (!isFound) {
    throw new ApiError('not_found', `${description} was not found`);
  }
}

export function requireFound<Resource>(resource: Resource | undefined, description: string): Resource {
  assertFound(resource !== undefined, description);
  return resource;
}
