import { useServices } from "@rostrum/account";
import { commitRoster, previewRoster } from "@rostrum/api/resources/roster";
import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import uniqueId from "lodash/uniqueId";
import { useState } from "react";
import { pickFileBytes } from "../../utils/pickFileBytes";
import { parseRosterFile } from "../../utils/roster/parseRosterFile";
import { useClassMutation } from "../classes/useClassMutation";

function parseFile({ id, name, bytes }, columnMapping) {
  return {
    id,
    name,
    bytes,
    isMappingEdited: Boolean(columnMapping),
    ...parseRosterFile(bytes, columnMapping),
  };
}

/** Holds the chosen file and its parse result. After an `error`, `rosterFile` keeps its previous value. */
export function useRosterFile() {
  const { files } = useServices();
  const [rosterFile, setRosterFile] = useState(null);
  const {
    mutate: loadFile,
    error,
    isPending,
  } = useMutation({
    async mutationFn({ file, columnMapping }) {
      const source = file ?? (await pickFileBytes(files));
      if (source) {
        setRosterFile(parseFile({ id: uniqueId(), ...source }, columnMapping));
      }
    },
    gcTime: 0,
  });

  return {
    rosterFile,
    error,
    isReading: isPending,
    pickFile: () => loadFile({}),
    setColumnMapping: (columnMapping) =>
      loadFile({ file: rosterFile, columnMapping }),
  };
}

function isMappingComplete(columnMapping) {
  return (
    Number.isInteger(columnMapping?.externalId) &&
    Number.isInteger(columnMapping.name)
  );
}

/** The key is outside the class's prefix, so that a student joining does not send the rows again. */
export function useRosterPreview(classId, { id, rows, columnMapping }) {
  return useQuery({
    queryKey: ["rosterPreview", classId, id, columnMapping],
    queryFn: () => previewRoster(classId, { rows }),
    enabled: isMappingComplete(columnMapping),
    placeholderData: keepPreviousData,
    persister: undefined,
    gcTime: 0,
  });
}

export function useCommitRoster(classId, { rows, hasCanvasIds }, onSuccess) {
  return useClassMutation(classId, {
    mutationFn: ({ removeMissing }) =>
      commitRoster(classId, { rows, hasCanvasIds, removeMissing }),
    onSuccess,
  });
}
