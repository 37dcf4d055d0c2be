import { NoResults, QueryList, SearchField, Section } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { useStudentSearch } from "../../hooks/roster/useStudents";
import StudentRow from "./StudentRow";

/** A searchable roster. `header` and `actions` hide during a search, so that the results fit above the keyboard. */
export default function StudentSearchList({
  classId,
  status,
  isUnlinkedOnly,
  header,
  title,
  actions,
  empty,
  renderStudent = (student) => <StudentRow student={student} />,
}) {
  const { t } = useTranslation("roster");
  const { query, search } = useStudentSearch(classId, {
    status,
    isUnlinkedOnly,
  });
  const hasStudents = query.data?.length > 0;
  const isSearching = hasStudents && search.isSearching;

  return (
    <QueryList
      variant="rows"
      query={query}
      items={search.results}
      renderItem={({ item }) => renderStudent(item)}
      header={
        <>
          {!isSearching && header}
          {hasStudents && title && <Section title={title} />}
          {hasStudents && (
            <SearchField
              label={t("search")}
              value={search.searchText}
              onChangeText={search.setSearchText}
            />
          )}
          {hasStudents && !isSearching && actions}
        </>
      }
      empty={isSearching ? <NoResults /> : empty}
    />
  );
}
