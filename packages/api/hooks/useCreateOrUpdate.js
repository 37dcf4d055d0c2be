import { useRef } from "react";
import { useGeneratedId } from "./useGeneratedId";

/**
 * Returns `saveResource(body)` for a form that edits `resourceId`, or creates a resource without one.
 * A failed create may have been stored with older input, so a retry is followed by an update.
 */
export function useCreateOrUpdate(
  resourceId,
  { createResource, updateResource },
) {
  const generatedId = useGeneratedId();
  const attemptCountRef = useRef(0);

  return async function saveResource(body) {
    if (resourceId) return updateResource(resourceId, body);
    attemptCountRef.current += 1;
    const resource = await createResource({ ...body, id: generatedId });
    return attemptCountRef.current > 1
      ? updateResource(resource.id, body)
      : resource;
  };
}
