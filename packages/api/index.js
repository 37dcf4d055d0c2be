export { clearAccountStorage, getAccountStorageKey } from "./accountStorage";
export { monitorConnectivity } from "./connectivity";
export { useGeneratedId } from "./hooks/useGeneratedId";
export * from "./hooks/useRealtime";
export { useServerTime } from "./hooks/useServerTime";
export { ApiError, setAuthToken, setErrorHandler, setServerUrl } from "./http";
export { clearPersistedQueries, createQueryClient } from "./queryClient";
export { createRealtimeClient } from "./realtime";
export { getServerTimeMs } from "./serverTime";
