import { StyleSheet, View } from "react-native";
import { theme } from "../constants/theme";
import { useRefetchOnFocus } from "../hooks/useRefetchOnFocus";
import { useRefreshControl } from "../hooks/useRefreshControl";
import { hasQueryContent } from "../utils/hasQueryContent";
import Divider from "./Divider";
import QueryPlaceholder from "./QueryPlaceholder";
import RefetchErrorNotice from "./RefetchErrorNotice";
import VirtualList from "./VirtualList";

const renderCardGap = () => <View style={styles.cardGap} />;
const getItemId = (item) => item.id;

/**
 * A virtualized screen body for `items`, with the load states of `query` and pull to refresh.
 * `variant` is "cards" or "rows". `header` always shows, `empty` without items, and `footer` with items.
 */
export default function QueryList({
  query,
  items,
  variant = "cards",
  header,
  empty,
  footer,
  ...listProps
}) {
  useRefetchOnFocus(query);
  const refreshControl = useRefreshControl(query.refetch);
  const hasContent = hasQueryContent(query);
  const data = hasContent ? items : [];

  return (
    <VirtualList
      data={data}
      keyExtractor={getItemId}
      ItemSeparatorComponent={variant === "cards" ? renderCardGap : Divider}
      ListHeaderComponent={
        <>
          <RefetchErrorNotice query={query} style={styles.header} />
          {header && <View style={styles.header}>{header}</View>}
        </>
      }
      ListEmptyComponent={
        hasContent ? (
          empty
        ) : (
          <QueryPlaceholder query={query} skeleton={variant} />
        )
      }
      ListFooterComponent={
        footer && data.length > 0 ? (
          <View style={styles.footer}>{footer}</View>
        ) : null
      }
      refreshControl={refreshControl}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: theme.spacing.md, marginBottom: theme.spacing.md },
  footer: { gap: theme.spacing.md, marginTop: theme.spacing.md },
  cardGap: { height: theme.spacing.md },
});
