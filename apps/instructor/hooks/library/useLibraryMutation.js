import { useMutation, useQueryClient } from "@tanstack/react-query";

const LIBRARY_KEY_PARTS = ["questions", "activities", "community"];

function isLibraryQuery({ queryKey }) {
  const resourceName = queryKey[0] === "classes" ? queryKey[2] : queryKey[0];
  return LIBRARY_KEY_PARTS.includes(resourceName);
}

/** Questions, activities and posts embed each other, so a write to one refetches all three. */
export function useLibraryMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess() {
      // Not awaited: the mutation settles without waiting for the refetches.
      queryClient.invalidateQueries({ predicate: isLibraryQuery });
    },
  });
}
