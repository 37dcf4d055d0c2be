import { useNavigation } from "@react-navigation/native";
import {
  Button,
  EmptyState,
  joinDetails,
  NoResults,
  QueryList,
  SearchField,
  useSearch,
} from "@rostrum/ui";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { useActivities } from "../../hooks/library/useActivities";
import ActivityCard from "./ActivityCard";

const getActivityText = ({ title, className }) => joinDetails(title, className);

export default function LibraryActivityList({ header }) {
  const { t } = useTranslation("activities");
  const navigation = useNavigation();
  const query = useActivities();
  const activities = query.data?.items;
  const { searchText, setSearchText, isSearching, results } = useSearch(
    activities,
    getActivityText,
  );
  const createAction = {
    label: t("new"),
    icon: Plus,
    onPress: () => navigation.navigate("ActivityEditor"),
  };

  return (
    <QueryList
      query={query}
      items={results}
      renderItem={({ item }) => <ActivityCard activity={item} showsClass />}
      header={
        <>
          {header}
          {(activities?.length > 0 || isSearching) && (
            <SearchField
              label={t("search", { count: activities.length })}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </>
      }
      footer={<Button variant="secondary" {...createAction} />}
      empty={
        isSearching ? (
          <NoResults />
        ) : (
          <EmptyState
            icon={ClipboardList}
            title={t("empty.title")}
            message={t("empty.message")}
            action={createAction}
          />
        )
      }
    />
  );
}
