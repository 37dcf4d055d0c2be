import {
  ChipGroup,
  EmptyState,
  IconButton,
  MenuSheet,
  NoResults,
  Screen,
  SearchField,
  Text,
} from "@rostrum/ui";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import PostCard from "../../components/community/PostCard";
import PagedList from "../../components/PagedList";
import TabHeader from "../../components/TabHeader";
import { usePosts } from "../../hooks/community/usePosts";
import { useServerSearch } from "../../hooks/useServerSearch";
import { getCategoryOptions } from "../../utils/community/categories";

/** `scope` is "all", "following" or a category. */
function getScopeFilters(scope) {
  if (scope === "all") return {};
  return scope === "following" ? { isFollowing: true } : { category: scope };
}

export default function CommunityScreen({ navigation }) {
  const { t } = useTranslation("community");
  const sortSheetRef = useRef(null);
  const [scope, setScope] = useState("all");
  // Undefined is the server's default order, newest first.
  const [sort, setSort] = useState(undefined);
  const { searchText, setSearchText, search } = useServerSearch();
  const query = usePosts({ ...getScopeFilters(scope), search, sort });

  const sortOptions = [
    { value: undefined, label: t("sort.newest") },
    { value: "most_liked", label: t("sort.mostLiked") },
  ];

  function renderEmptyState() {
    if (search) return <NoResults />;
    if (scope === "following") {
      return (
        <EmptyState
          icon={UserPlus}
          title={t("emptyFollowing.title")}
          message={t("emptyFollowing.message")}
          action={{
            label: t("emptyFollowing.action"),
            onPress: () => setScope("all"),
          }}
        />
      );
    }
    return (
      <EmptyState
        icon={Users}
        title={t("empty.title")}
        message={t("empty.message")}
        action={{
          label: t("empty.action"),
          onPress: () =>
            navigation.navigate("Library", { section: "activities" }),
        }}
      />
    );
  }

  return (
    <Screen header={<TabHeader title={t("app:tabs.community")} />}>
      <PagedList
        query={query}
        renderItem={({ item }) => <PostCard post={item} />}
        header={
          <>
            <SearchField
              label={t("search")}
              value={searchText}
              onChangeText={setSearchText}
              trailing={
                <IconButton
                  icon={ArrowUpDown}
                  color="muted"
                  label={t("sort.title")}
                  onPress={() => sortSheetRef.current.open()}
                />
              }
            />
            <ChipGroup
              label={t("scope")}
              options={[
                { value: "all", label: t("common:all") },
                { value: "following", label: t("following") },
                ...getCategoryOptions(),
              ]}
              value={scope}
              onChange={setScope}
            />
            {sort && <Text variant="caption">{t("sort.mostLikedFirst")}</Text>}
          </>
        }
        empty={renderEmptyState()}
      />
      <MenuSheet
        ref={sortSheetRef}
        title={t("sort.title")}
        items={sortOptions.map(({ value, label }) => ({
          label,
          isSelected: value === sort,
          onPress: () => setSort(value),
        }))}
      />
    </Screen>
  );
}
