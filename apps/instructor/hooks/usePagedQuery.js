import { useIsOnline } from "@rostrum/ui";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import uniqBy from "lodash/uniqBy";

// An item whose sort value changed between two requests can appear on both pages.
function mergePages({ pages }) {
  return {
    ...pages[0],
    items: uniqBy(
      pages.flatMap((page) => page.items),
      "id",
    ),
  };
}

/**
 * Loads a cursor-paginated list; `data.items` holds the items of all loaded pages.
 * `loadPage(cursor)` requests one page. `isPersisted` stores the list for offline use.
 */
export function usePagedQuery({ queryKey, loadPage, isPersisted = false }) {
  const isOnline = useIsOnline();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    // Offline, the previous results would stay on screen as if they matched the new filters.
    placeholderData: isOnline ? keepPreviousData : undefined,
    ...(!isPersisted && { persister: undefined }),
  });
}
