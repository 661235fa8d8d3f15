/** Every error code of the API, with its HTTP status. The app translates the code. */
const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  invalid_code: 401,
  code_locked: 401,
  forbidden: 403,
  no_org: 403,
  signup_not_allowed: 403,
  wrong_password: 403,
  not_found: 404,
  // 408 because phones retry it: the move may still be in an outbox.
  move_not_synced: 408,
  unknown_cursor: 409,
  file_conflict: 409,
  email_in_use: 409,
  invitation_choice_required: 409,
  last_administrator: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  invalid_image: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
  mail_unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

interface ApiErrorOptions extends ErrorOptions {
  /** Fields that the response body has beside `code` and `message`. */
  details?: Record<string, unknown>;
  /** The value of the `Retry-After` header. */
  retryAfterS?: number;
}

/** An error that is sent to the client. Its message names the field or limit at fault. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly details?: Record<string, unknown>;
  readonly retryAfterS?: number;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.statusCode = STATUS_BY_ERROR_CODE[code];
    this.details = options.details;
    this.retryAfterS = options.retryAfterS;
  }
}
