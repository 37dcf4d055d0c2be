/** Cached data stays visible after a failed refetch, unless the server says that the resource is gone. */
export function hasQueryContent(query) {
  return query.data !== undefined && query.error?.status !== 404;
}
