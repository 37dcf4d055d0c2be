import { QueryList, theme } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

/** A `QueryList` for a `usePagedQuery` result. `footer` shows after the last page. */
export default function PagedList({ query, footer, ...listProps }) {
  const { t } = useTranslation("common");

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  const spinner = query.isFetchingNextPage && (
    <ActivityIndicator
      accessible
      accessibilityLabel={t("loading")}
      color={theme.colors.brand}
    />
  );

  return (
    <QueryList
      query={query}
      items={query.data?.items}
      footer={query.hasNextPage ? spinner : footer}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      {...listProps}
    />
  );
}
