const UNIQUE_VIOLATION = "23505";
const FOREIGN_KEY_VIOLATION = "23503";

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources,
// object not in prerequisite state (a database that refuses connections), operator intervention.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|55|57)/;
const SOCKET_ERROR_CODES = [
  "ECONNREFUSED",
  "ECONNRESET",
  "EPIPE",
  "ETIMEDOUT",
  "ENOTFOUND",
  "EAI_AGAIN",
  "EHOSTUNREACH",
];
// pg raises these errors without a code.
const CONNECTION_ERROR_MESSAGES = [
  "Connection terminated",
  "Connection terminated unexpectedly",
  "Connection terminated due to connection timeout",
  "Client has encountered a connection error and is not queryable",
  "timeout exceeded when trying to connect",
];

/** True when a write collided with a row that another request inserted or deleted. */
export function isWriteConflict(error) {
  return (
    error.code === UNIQUE_VIOLATION || error.code === FOREIGN_KEY_VIOLATION
  );
}

/** True when the same statement can succeed on a retry. */
export function isTransientError(error) {
  return (
    TRANSIENT_SQLSTATE_PATTERN.test(error.code) ||
    SOCKET_ERROR_CODES.includes(error.code) ||
    CONNECTION_ERROR_MESSAGES.includes(error.message)
  );
}
