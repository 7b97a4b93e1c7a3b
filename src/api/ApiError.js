const RETRYABLE_CLIENT_STATUSES = [408, 429];

/**
 * Every failed API call. It holds nothing of the request but `route`, a method and a path pattern.
 * `message` is written for the user. `status` is 0 when no response came from the server.
 */
export class ApiError extends Error {
  constructor({ message, code, status, route, fields, current }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.route = route;
    this.fields = fields ?? {};
    this.current = current;
    this.isRetryable = status === 0 || status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
  }
}
