import {
  ChipGroup,
  NoResults,
  QueryList,
  Screen,
  SearchField,
  Text,
  useSearch,
} from "@rostrum/ui";
import uniq from "lodash/uniq";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import PeriodHeader from "../../components/analytics/PeriodHeader";
import StudentFiguresRow from "../../components/analytics/StudentFiguresRow";
import { useClassAnalytics } from "../../hooks/analytics/useAnalytics";
import { SEGMENTS } from "../../utils/analytics/segments";
import { getStudentSearchText } from "../../utils/getStudentSearchText";

const getStudentId = ({ studentId }) => studentId;

export default function SegmentStudentsScreen({ navigation, route }) {
  const { t } = useTranslation("analytics");
  const { classId, period } = route.params;
  const [filter, setFilter] = useState(route.params.segment);
  const query = useClassAnalytics(classId, period);
  const { searchText, setSearchText, isSearching, results } = useSearch(
    query.data?.students,
    getStudentSearchText,
  );
  const students = useMemo(
    () =>
      results?.filter(({ segment }) => filter === "all" || segment === filter),
    [results, filter],
  );

  // The segment that opened the screen comes first, where it shows without scrolling.
  const filters = uniq(["all", route.params.segment, ...SEGMENTS]);

  const header = (
    <>
      <SearchField
        label={t("students.search")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ChipGroup
        label={t("segmentsTitle")}
        options={filters.map((value) => ({
          value,
          label: value === "all" ? t("common:all") : t(`segments.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
      {filter !== "all" && (
        <Text variant="caption">{t(`segmentRules.${filter}`)}</Text>
      )}
    </>
  );

  return (
    <Screen
      header={
        <PeriodHeader
          title={t("students.title")}
          classId={classId}
          period={period}
        />
      }
    >
      <QueryList
        query={query}
        items={students}
        variant="rows"
        keyExtractor={getStudentId}
        header={header}
        empty={
          <NoResults message={isSearching ? undefined : t("students.empty")} />
        }
        renderItem={({ item }) => (
          <StudentFiguresRow
            student={item}
            hasSegmentBadge={filter === "all"}
            onPress={() =>
              navigation.navigate("StudentAnalytics", {
                classId,
                studentId: item.studentId,
                period,
              })
            }
          />
        )}
      />
    </Screen>
  );
}
