import {
  getClass,
  listClasses,
  listDeletedClasses,
} from "@rostrum/api/resources/classes";
import { queryOptions, useQuery } from "@tanstack/react-query";

export const CLASS_LIST_KEY = ["classes", "list"];

export function getClassQueryOptions(classId) {
  return queryOptions({
    queryKey: ["classes", classId],
    queryFn: () => getClass(classId),
  });
}

/** The active classes that the account owns or assists. */
export function useClasses() {
  return useQuery({ queryKey: CLASS_LIST_KEY, queryFn: () => listClasses() });
}

/** Disabled while `classId` is undefined. */
export function useClass(classId) {
  return useQuery({
    ...getClassQueryOptions(classId),
    enabled: Boolean(classId),
  });
}

export function useArchivedClasses() {
  return useQuery({
    queryKey: [...CLASS_LIST_KEY, "archived"],
    queryFn: () => listClasses({ archived: true }),
  });
}

export function useDeletedClasses() {
  return useQuery({
    queryKey: [...CLASS_LIST_KEY, "deleted"],
    queryFn: listDeletedClasses,
  });
}
