import { useSocketEvent } from "@rostrum/api";
import {
  listDisplays,
  pairDisplay,
  unpairDisplay,
} from "@rostrum/api/resources/displays";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

function getDisplaysKey(classId) {
  return ["classes", classId, "displays"];
}

function useInvalidateDisplays(classId) {
  const queryClient = useQueryClient();
  return () => {
    queryClient.invalidateQueries({ queryKey: getDisplaysKey(classId) });
  };
}

export function useDisplays(classId) {
  const invalidateDisplays = useInvalidateDisplays(classId);
  useSocketEvent("display:update", (event) => {
    if (event.classId === classId) invalidateDisplays();
  });

  return useQuery({
    queryKey: getDisplaysKey(classId),
    queryFn: () => listDisplays(classId),
    persister: undefined,
  });
}

export function usePairDisplay(classId) {
  return useMutation({
    mutationFn: (body) => pairDisplay(classId, body),
    onSuccess: useInvalidateDisplays(classId),
  });
}

export function useUnpairDisplay(classId) {
  return useMutation({
    mutationFn: (displayId) => unpairDisplay(classId, displayId),
    onSuccess: useInvalidateDisplays(classId),
  });
}
