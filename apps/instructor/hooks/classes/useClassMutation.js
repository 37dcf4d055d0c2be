import { confirmAction, showErrorToast } from "@rostrum/ui";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { CLASS_LIST_KEY } from "./useClasses";

/** Refetches the class lists and everything on screen that belongs to `classIds`. */
export function invalidateClasses(queryClient, classIds) {
  queryClient.invalidateQueries({ queryKey: CLASS_LIST_KEY });
  for (const classId of new Set(classIds)) {
    queryClient.invalidateQueries({ queryKey: ["classes", classId] });
  }
}

/** A `useMutation` that invalidates the data of `classId`, also after a failure, which can mean that it was stale. */
export function useClassMutation(classId, mutationOptions) {
  const queryClient = useQueryClient();
  return useMutation({
    ...mutationOptions,
    onSettled: () => invalidateClasses(queryClient, classId ? [classId] : []),
  });
}

/**
 * A class mutation outside a form. `runAction(variables)` shows the dialog of `getConfirmation(variables)`
 * if there is one, and reports a failure in a toast.
 */
export function useClassAction(
  classId,
  { getConfirmation, ...mutationOptions },
) {
  const mutation = useClassMutation(classId, {
    onError: showErrorToast,
    ...mutationOptions,
  });

  async function runAction(variables) {
    if (getConfirmation && !(await confirmAction(getConfirmation(variables)))) {
      return;
    }
    mutation.mutate(variables);
  }

  return { ...mutation, runAction };
}
