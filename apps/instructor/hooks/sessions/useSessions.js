import * as sessionsApi from "@rostrum/api/resources/sessions";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { invalidateClasses } from "../classes/useClassMutation";

/** The key of the session, and the prefix of every other query about it. */
export function getSessionKey(sessionId) {
  return ["sessions", sessionId];
}

export function useClassSessions(classId) {
  return useQuery({
    queryKey: ["classes", classId, "sessions"],
    queryFn: () => sessionsApi.listSessions(classId),
  });
}

export function useSession(sessionId) {
  return useQuery({
    queryKey: getSessionKey(sessionId),
    queryFn: () => sessionsApi.getSession(sessionId),
  });
}

export function getLiveStateKey(sessionId) {
  return [...getSessionKey(sessionId), "liveState"];
}

/** Never cached between visits: an old `state` would close the screen of a reopened session. */
export function useLiveState(sessionId) {
  return useQuery({
    queryKey: getLiveStateKey(sessionId),
    queryFn: () => sessionsApi.getSessionLiveState(sessionId),
    persister: undefined,
    gcTime: 0,
  });
}

/** `mutationFn` resolves with a session. */
function useSessionMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(session) {
      queryClient.setQueryData(getSessionKey(session.id), session);
      queryClient.invalidateQueries({ queryKey: getSessionKey(session.id) });
      invalidateClasses(queryClient, [session.classId]);
    },
  });
}

/** When another phone has just started a session in the class, it resolves with that session. */
export function useStartSession() {
  return useSessionMutation(async ({ classId, ...body }) => {
    try {
      return await sessionsApi.startSession(classId, body);
    } catch (error) {
      if (error.code !== "session_already_live") throw error;
      return sessionsApi.getSession(error.details.sessionId);
    }
  });
}

export function useRecordPastSession(classId) {
  return useSessionMutation((body) =>
    sessionsApi.recordPastSession(classId, body),
  );
}

export function useUpdateSession(sessionId) {
  return useSessionMutation((body) =>
    sessionsApi.updateSession(sessionId, body),
  );
}

export function useEndSession(sessionId) {
  return useSessionMutation(() => sessionsApi.endSession(sessionId));
}

export function useReopenSession(sessionId) {
  return useSessionMutation(() => sessionsApi.reopenSession(sessionId));
}

export function useDeleteSession(session) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => sessionsApi.deleteSession(session.id),
    onSuccess: () => invalidateClasses(queryClient, [session.classId]),
  });
}
