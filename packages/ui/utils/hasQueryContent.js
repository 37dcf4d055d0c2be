/** Cached data stays visible after a failed refetch, unless the status was 404. */
export function hasQueryContent(query) {
  return query.data !== undefined && query.error?.status !== 404;
}
