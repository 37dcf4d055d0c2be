import { useNavigation } from "@react-navigation/native";
import {
  ChipGroup,
  EmptyState,
  NoResults,
  QueryList,
  SearchField,
  useSearch,
} from "@rostrum/ui";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getStudentSearchText } from "../../utils/getStudentSearchText";
import AttendanceRow from "./AttendanceRow";
import EditQueueNotice from "./EditQueueNotice";

const FILTERS = {
  all: () => true,
  unmarked: (record) => record.status === null,
  absent: (record) => record.status === "absent",
  late: (record) => record.status === "late",
  flagged: (record) => record.isFlagged,
  excused: (record) => record.status === "excused",
  present: (record) => record.status === "present",
};

const getStudentId = (record) => record.studentId;

/** A screen body with search and filters. `attendance` is the result of `useAttendance`. */
export default function AttendanceList({
  session,
  attendance: { query, records },
  scoresByStudentId,
  header,
}) {
  const { t } = useTranslation("attendance");
  const navigation = useNavigation();
  const [filterName, setFilterName] = useState("all");
  const { searchText, setSearchText, isSearching, results } = useSearch(
    records,
    getStudentSearchText,
  );

  const filterOptions = Object.entries(FILTERS)
    .map(([value, isMatch]) => ({
      value,
      count: records.filter(isMatch).length,
    }))
    .filter(({ value, count }) => count > 0 || value === filterName)
    .map(({ value, count }) => ({
      value,
      label: t(`filters.${value}`, { count }),
    }));

  const emptyRoster = (
    <EmptyState
      icon={Users}
      title={t("empty.title")}
      message={t("empty.message")}
      action={{
        label: t("empty.action"),
        onPress: () => navigation.push("Class", { classId: session.classId }),
      }}
    />
  );

  return (
    <QueryList
      variant="rows"
      query={query}
      items={results.filter(FILTERS[filterName])}
      keyExtractor={getStudentId}
      renderItem={({ item }) => (
        <AttendanceRow
          session={session}
          record={item}
          score={scoresByStudentId?.get(item.studentId)}
        />
      )}
      header={
        <>
          <EditQueueNotice />
          {!isSearching && header}
          {records.length > 0 && (
            <>
              <SearchField
                label={t("search")}
                value={searchText}
                onChangeText={setSearchText}
              />
              <ChipGroup
                label={t("filters.label")}
                options={filterOptions}
                value={filterName}
                onChange={setFilterName}
              />
            </>
          )}
        </>
      }
      empty={
        records.length > 0 ? (
          <NoResults message={isSearching ? undefined : t("filters.empty")} />
        ) : (
          emptyRoster
        )
      }
    />
  );
}
