/** An expected refusal, sent as `{ code, message, details }` with `statusCode`. */
export class ApiError extends Error {
  constructor(statusCode, code, message, details) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}

/** A missing resource and another account's resource give this same error. */
export function createNotFoundError() {
  return new ApiError(404, "not_found", "The resource does not exist.");
}
