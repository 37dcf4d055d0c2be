export const DISPLAY_NAMESPACE = "/display";

/**
 * @param {"class" | "session" | "run"} resourceType
 * @param {string} resourceId
 * @param {"staff" | "students" | "displays"} audience
 */
export function getRoom(resourceType, resourceId, audience) {
  return `${resourceType}:${resourceId}:${audience}`;
}

/** Every socket of the account joins this room when it connects. */
export function getAccountRoom(accountId) {
  return `account:${accountId}`;
}

export function getTokenRoom(tokenHash) {
  return `token:${tokenHash}`;
}
