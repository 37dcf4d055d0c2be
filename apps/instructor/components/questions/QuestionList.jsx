import { NoResults } from "@rostrum/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useQuestions } from "../../hooks/library/useQuestions";
import { useServerSearch } from "../../hooks/useServerSearch";
import PagedList from "../PagedList";
import QuestionFilters from "./QuestionFilters";

/** The bank with its search and filters. `empty` shows when the bank has no question. */
export default function QuestionList({ header, empty, ...listProps }) {
  const { t } = useTranslation("questions");
  const { searchText, setSearchText, search } = useServerSearch();
  const [filters, setFilters] = useState({});
  const query = useQuestions({ ...filters, search });

  // Placeholder data is the result of the previous filters.
  const isFiltered =
    Boolean(search || filters.type || filters.tag) || query.isPlaceholderData;
  const bankSize = isFiltered ? undefined : query.data?.totalCount;

  return (
    <PagedList
      query={query}
      header={
        <>
          {header}
          {bankSize !== 0 && (
            <QuestionFilters
              searchLabel={
                bankSize ? t("searchCount", { count: bankSize }) : t("search")
              }
              searchText={searchText}
              onChangeSearchText={setSearchText}
              filters={filters}
              onChangeFilters={setFilters}
            />
          )}
        </>
      }
      empty={isFiltered ? <NoResults message={t("noResults")} /> : empty}
      {...listProps}
    />
  );
}
