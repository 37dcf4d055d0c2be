import { useServices } from "@rostrum/account";
import { commitRoster, previewRoster } from "@rostrum/api/resources/roster";
import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import uniqueId from "lodash/uniqueId";
import { useState } from "react";
import { pickFileBytes } from "../../utils/pickFileBytes";
import {
  parseRosterFile,
  remapRosterFile,
} from "../../utils/roster/parseRosterFile";
import { useClassMutation } from "../classes/useClassMutation";

/** Holds the chosen file's parse result. After an `error`, `rosterFile` keeps its previous value. */
export function useRosterFile() {
  const { files } = useServices();
  const [rosterFile, setRosterFile] = useState(null);
  const { mutate, error, isPending } = useMutation({
    mutationFn: (updateRosterFile) => updateRosterFile(),
    gcTime: 0,
  });

  async function loadPickedFile() {
    const file = await pickFileBytes(files);
    if (!file) return;
    setRosterFile({
      ...parseRosterFile(file.bytes),
      id: uniqueId(),
      name: file.name,
      isMappingEdited: false,
    });
  }

  function remapColumns(columnMapping) {
    setRosterFile({
      ...rosterFile,
      ...remapRosterFile(rosterFile, columnMapping),
      isMappingEdited: true,
    });
  }

  return {
    rosterFile,
    error,
    isReading: isPending,
    pickFile: () => mutate(loadPickedFile),
    setColumnMapping: (columnMapping) =>
      mutate(() => remapColumns(columnMapping)),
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
