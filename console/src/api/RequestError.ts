import { isAxiosError, type AxiosError } from 'axios';
import type { EditConflict, ErrorCode, FileColumn, Problem } from 'wislet-client/types';
import { capitalizeText } from '../domain/formats';

/**
 * The API's codes, and two of the console's. outcome_unknown: a write got no response, and may be committed.
 * superseded: a retry was refused, most likely because its first attempt was committed.
 */
export type RequestErrorCode = ErrorCode | 'outcome_unknown' | 'superseded';

interface ResponseDetails {
  conflicts?: EditConflict[];
  /** The columns of an import file whose headers are unknown. */
  fileColumns?: FileColumn[];
  /** The HTTP status, if the API itself responded. */
  status?: number;
}

const MESSAGES_BY_CODE: Partial<Record<ErrorCode, string>> = {
  validation_failed: 'Some values are not valid. Check the form and try again.',
  invalid_image: 'That file is not a JPEG, PNG, WebP, GIF or AVIF image.',
  unauthenticated: 'Your session has ended. Sign in again.',
  invalid_credentials: 'The email or password is wrong.',
  invalid_code: 'The code from the email is wrong, or no longer works.',
  invalid_second_factor: "The authenticator's code is wrong or already used. Enter the next one.",
  code_requested_too_soon: 'A code was sent less than a minute ago. Wait, then try again.',
  code_limit_reached: 'Too many codes were requested. Try again tomorrow.',
  not_found: 'This no longer exists.',
  invalid_state: 'This has just changed, so nothing was done. Check the page, then try again.',
  idempotency_key_reused:
    'Your first attempt was saved, without the changes that you made after it. Check it before you send this one too.',
  edit_conflict: 'The marked values changed while you were editing. Choose which to keep, then save again.',
  name_taken: 'That name or code is already in use. Choose another.',
  order_status_changed: 'Someone else has just changed this order. Check its new status.',
  order_changed: 'Someone else has just changed this order. Check it, then try again.',
  return_changed: 'This return has just changed. Check it, then try again.',
  exchange_unavailable: 'The replacement is no longer available. Approve a refund instead.',
  cash_changed: "This courier's cash has just changed. Check the orders and the amounts, then try again.",
  case_changed: 'Someone else has just reviewed this, or its author has changed it. Nothing was done.',
  submission_changed: 'Someone else has just reviewed this, or its seller has changed it. Nothing was done.',
  balance_changed:
    "This seller's balance has just changed. Check the payouts below before you record another.",
  already_member: 'This person already runs another store. Remove them from that one first.',
  price_changed: "The store's prices were changed after this preview. Upload the file again.",
  ticket_changed: 'A new message has just arrived, so nothing was done. Read it, then try again.',
  ticket_closed: 'Someone else has just closed this ticket. Reopen it to send your reply.',
  payload_too_large: 'The file is too large. For a photo, save it smaller or as a JPEG.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  server_busy: 'The server is busy, and did nothing. Try again in a moment.',
  storage_full: "The server's disk is full. Nothing was saved.",
};

const UNKNOWN_OUTCOME_MESSAGE =
  'The server did not answer, so this may already have gone through. Try again: it will not be done twice.';

const SUPERSEDED_MESSAGE =
  'This has changed, probably because your first attempt went through. Check the page before you do it again.';

const STALE_DATA_CODES: (RequestErrorCode | undefined)[] = [
  'superseded',
  'order_status_changed',
  'order_changed',
  'return_changed',
  'cash_changed',
  'case_changed',
  'submission_changed',
  'balance_changed',
  'ticket_changed',
  'ticket_closed',
  'invalid_state',
  'not_found',
];

/** message is shown to the operator. fieldErrors is keyed by an input's source. */
export class RequestError extends Error {
  readonly conflicts: EditConflict[];
  readonly fileColumns: FileColumn[];
  readonly status: number | undefined;

  constructor(
    message: string,
    readonly code?: RequestErrorCode,
    readonly fieldErrors: Record<string, string> = {},
    { conflicts = [], fileColumns = [], status }: ResponseDetails = {},
  ) {
    super(message);
    this.conflicts = conflicts;
    this.fileColumns = fileColumns;
    this.status = status;
  }

  /** The request was refused because the page shows records as they no longer are. */
  get isStaleData(): boolean {
    return STALE_DATA_CODES.includes(this.code);
  }

  /** A 4xx response: repeating the same request cannot succeed. */
  get isClientError(): boolean {
    return this.status !== undefined && this.status < 500;
  }
}

/** After an attempt with an unknown outcome, a stale-data response is most likely that attempt's own change. */
export function explainRetryError(error: RequestError): RequestError {
  return error.isStaleData && error.isClientError
    ? new RequestError(SUPERSEDED_MESSAGE, 'superseded')
    : error;
}

/** An operator's write that got no response, or only a proxy's error page, may have been committed. */
function hasUnknownOutcome({ config, response }: AxiosError<Partial<Problem>>): boolean {
  const isWrite = config?.headers.has('Idempotency-Key') && config.headers.has('Authorization');
  return isWrite === true && (response === undefined || (response.status >= 500 && !response.data.code));
}

export function convertToRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) {
    return error;
  }
  if (isAxiosError<Partial<Problem>>(error) && hasUnknownOutcome(error)) {
    return new RequestError(UNKNOWN_OUTCOME_MESSAGE, 'outcome_unknown');
  }
  if (isAxiosError(error) && error.response === undefined) {
    return new RequestError('The server cannot be reached. Check your connection and try again.');
  }
  // A proxy's own error page has none of these members.
  const problem = isAxiosError<Partial<Problem>>(error) ? error.response?.data : undefined;
  const { status, code, detail, errors = [], conflicts, columns } = problem ?? {};
  if (code === 'invalid_import_file' && detail !== undefined) {
    return new RequestError(
      'The file cannot be imported. Nothing was changed.',
      code,
      { file: detail },
      { fileColumns: columns, status },
    );
  }
  const message = code && MESSAGES_BY_CODE[code];
  const fieldErrors = Object.fromEntries(errors.map((field) => [field.path, capitalizeText(field.message)]));
  return new RequestError(message ?? 'Something went wrong. Try again.', code, fieldErrors, {
    conflicts,
    status,
  });
}

/** Returns a rejection handler that says what `invalid_state` means for one action. */
export function explainInvalidState(message: string): (error: unknown) => never {
  return (error) => {
    const { code, status } = convertToRequestError(error);
    throw code === 'invalid_state' ? new RequestError(message, code, {}, { status }) : error;
  };
}
