import { useCreateOrUpdate, useIdempotentCreate } from "@rostrum/api";
import * as activitiesApi from "@rostrum/api/resources/activities";
import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { useLibraryMutation } from "./useLibraryMutation";

export function useActivities() {
  return useQuery({
    queryKey: ["activities", "list"],
    queryFn: activitiesApi.listActivities,
  });
}

export function useClassActivities(classId) {
  return useQuery({
    queryKey: ["classes", classId, "activities"],
    queryFn: classId
      ? () => activitiesApi.listClassActivities(classId)
      : skipToken,
  });
}

export function useActivity(activityId) {
  return useQuery({
    queryKey: ["activities", activityId],
    queryFn: activityId
      ? () => activitiesApi.getActivity(activityId)
      : skipToken,
  });
}

/** A library mutation that resolves with an activity, which it puts in the cache. */
export function useActivityMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useLibraryMutation(async (variables) => {
    const activity = await mutationFn(variables);
    queryClient.setQueryData(["activities", activity.id], activity);
    return activity;
  });
}

/** Creates an activity when `activityId` is undefined. */
export function useSaveActivity(activityId) {
  return useActivityMutation(
    useCreateOrUpdate(activityId, {
      createResource: activitiesApi.createActivity,
      updateResource: activitiesApi.updateActivity,
    }),
  );
}

export function usePublishActivity(activityId) {
  return useActivityMutation(() => activitiesApi.publishActivity(activityId));
}

export function useDuplicateActivity(activityId) {
  return useActivityMutation(
    useIdempotentCreate((body, id) =>
      activitiesApi.duplicateActivity(activityId, { ...body, id }),
    ),
  );
}

export function useDeleteActivity() {
  return useLibraryMutation(activitiesApi.deleteActivity);
}
