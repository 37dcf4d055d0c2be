import { useRefetchOnFocus } from "../hooks/useRefetchOnFocus";
import { hasQueryContent } from "../utils/hasQueryContent";
import QueryPlaceholder from "./QueryPlaceholder";
import RefetchErrorNotice from "./RefetchErrorNotice";
import ScrollContent from "./ScrollContent";

/** A scrolling screen body for `query`, with every load state and pull to refresh. `children` is `(data) => element`. */
export default function QueryView({
  query,
  header,
  footer,
  skeleton = "detail",
  children,
}) {
  useRefetchOnFocus(query);

  return (
    <ScrollContent onRefresh={query.refetch}>
      {header}
      <RefetchErrorNotice query={query} />
      {hasQueryContent(query) ? (
        children(query.data)
      ) : (
        <QueryPlaceholder query={query} skeleton={skeleton} />
      )}
      {footer}
    </ScrollContent>
  );
}
