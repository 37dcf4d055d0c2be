import { randomUUID } from "expo-crypto";
import { useState } from "react";

/** Returns one UUID for the component's lifetime. Sent as `id`, it makes a retried create idempotent. */
export function useGeneratedId() {
  return useState(() => randomUUID())[0];
}
