import { experimental_createQueryPersister as createQueryPersister } from "@tanstack/query-persist-client-core";
import { hashKey, QueryCache, QueryClient } from "@tanstack/react-query";
import { clearAccountStorage, getAccountStorageKey } from "./accountStorage";
import { chunkedStorage } from "./chunkedStorage";

const CACHE_NAME = "query";
// Increment when a cached response shape changes incompatibly.
const CACHE_VERSION = "1";
const CACHE_MAX_AGE_MS = 180 * 24 * 60 * 60 * 1000;
const MAX_RETRY_COUNT = 1;

function shouldRetryQuery(failureCount, error) {
  return (
    failureCount < MAX_RETRY_COUNT &&
    (error.status === undefined || error.status > 500)
  );
}

/** Queries are stored per account in AsyncStorage, one value each. A query opts out with `persister: undefined`. */
export function createQueryClient(accountId) {
  const persister = createQueryPersister({
    storage: chunkedStorage,
    prefix: getAccountStorageKey(accountId, CACHE_NAME),
    buster: CACHE_VERSION,
    maxAge: CACHE_MAX_AGE_MS,
    refetchOnRestore: "always",
  });

  /** Drops the stored copy of a resource, and of those under its key, once the account cannot read it. */
  function handleQueryError(error, { queryKey }) {
    if (error.status !== 404) return;
    const keyPrefix = hashKey(queryKey).slice(0, -"]".length);
    clearAccountStorage(accountId, `${CACHE_NAME}-${keyPrefix}`);
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError: handleQueryError }),
    defaultOptions: {
      queries: {
        persister: persister.persisterFn,
        networkMode: "offlineFirst",
        retry: shouldRetryQuery,
      },
      // An offline write fails at once instead of waiting, so the form can show the error.
      mutations: { networkMode: "always" },
    },
  });
}

export function clearPersistedQueries(accountId) {
  return clearAccountStorage(accountId, CACHE_NAME);
}
