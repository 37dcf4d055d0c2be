import { useIsFocused } from "@react-navigation/native";
import { getStudent, listStudents } from "@rostrum/api/resources/students";
import { useSearch } from "@rostrum/ui";
import { queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";

export function getStudentsQueryOptions(classId, status = "enrolled") {
  return queryOptions({
    queryKey: ["classes", classId, "students", status],
    queryFn: () => listStudents(classId, { status }),
  });
}

const getSearchText = ({ name, externalId, email }) =>
  [name, externalId, email].join(" ");
const selectStudents = ({ items }) => items;
const selectUnlinkedStudents = ({ items }) =>
  items.filter((student) => student.accountId === null);

/** Returns a roster `query`, whose data is an array of students, and a `search` over it. */
export function useStudentSearch(
  classId,
  { status, isUnlinkedOnly = false } = {},
) {
  const query = useQuery({
    ...getStudentsQueryOptions(classId, status),
    select: isUnlinkedOnly ? selectUnlinkedStudents : selectStudents,
    // A roster below the live session screen would otherwise be refetched as each student joins.
    subscribed: useIsFocused(),
  });
  return { query, search: useSearch(query.data, getSearchText) };
}

/** While it loads, and offline, the data is the cached roster row, which lacks the account's name and email. */
export function useStudent(classId, studentId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ["classes", classId, "student", studentId],
    queryFn: () => getStudent(classId, studentId),
    enabled: Boolean(studentId),
    placeholderData: () =>
      queryClient
        .getQueryData(getStudentsQueryOptions(classId).queryKey)
        ?.items.find((student) => student.id === studentId),
    persister: undefined,
  });
}
