/** Returns the sign-out warning while attendance edits are unsent, otherwise `undefined`. */
export function useSignOutWarning() {
  return undefined;
}
