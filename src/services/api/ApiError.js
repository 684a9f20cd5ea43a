/** Codes that the client assigns when there is no usable response. The server's are in `ErrorCode`. */
export const CLIENT_ERROR_CODES = {
  network: 'network_error',
  timeout: 'timeout',
  /** The session that sent the request is over, so the outcome must be shown nowhere. */
  sessionEnded: 'session_ended',
};

/** The only error that the API client throws. */
export class ApiError extends Error {
  /**
   * @param {import('./schema').ErrorBody} body
   * @param {number|null} status The HTTP status, or null without a response.
   */
  constructor(body, status = null) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.status = status;
    this.fieldErrors = body.fieldErrors ?? [];
    this.cells = body.cells ?? [];
    this.patternNames = body.patternNames ?? [];
    this.current = body.current;
    this.leave = body.leave;
    this.limit = body.limit;
    this.retryAfterSeconds = body.retryAfterSeconds;
  }

  get isUnreachable() {
    return this.code === CLIENT_ERROR_CODES.network || this.code === CLIENT_ERROR_CODES.timeout;
  }

  /** Whether the same request can succeed later. Its first attempt may have been applied. */
  get isRetryable() {
    return this.isUnreachable || this.status >= 500;
  }

  get isSessionEnded() {
    return this.code === CLIENT_ERROR_CODES.sessionEnded;
  }
}
