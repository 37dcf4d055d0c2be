import { randomUUID } from "expo-crypto";
import { useRef } from "react";

/**
 * Wraps `sendRequest(input, id)` for a control that can create several resources. A retry of a failed
 * `input` reuses its ID, so a lost response creates no second resource.
 */
export function useIdempotentCreate(sendRequest) {
  const idsByInputRef = useRef({});

  return async function createResource(input) {
    const inputKey = JSON.stringify(input);
    idsByInputRef.current[inputKey] ??= randomUUID();
    const resource = await sendRequest(input, idsByInputRef.current[inputKey]);
    delete idsByInputRef.current[inputKey];
    return resource;
  };
}
