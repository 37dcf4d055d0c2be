import { useAuthStore } from "../stores/authStore";

/** Returns `{ id, email, displayName }` without a request, or `undefined` when signed out. */
export function useSignedInAccount() {
  return useAuthStore((state) => state.credentials?.account);
}
