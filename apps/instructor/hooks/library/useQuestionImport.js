import { useServices } from "@rostrum/account";
import {
  commitQuestionImport,
  previewQuestionImport,
} from "@rostrum/api/resources/questions";
import { useMutation } from "@tanstack/react-query";
import sortBy from "lodash/sortBy";
import { useState } from "react";
import { pickFileBytes } from "../../utils/pickFileBytes";
import {
  MAX_QUESTION_FILE_MEGABYTES,
  parseQuestionFile,
} from "../../utils/questions/parseQuestionFile";
import { useLibraryMutation } from "./useLibraryMutation";

async function loadPreview(file) {
  const { rows, unsupportedRows, ...fileDetails } = parseQuestionFile(file);
  const preview = await previewQuestionImport({ rows });
  return {
    ...preview,
    ...fileDetails,
    fileName: file.name,
    rows,
    rejectedRows: sortBy(
      [...unsupportedRows, ...preview.rejectedRows],
      "lineNumber",
    ),
  };
}

/** `pickFileMutation` picks a file and sets `preview`; a canceled picker keeps the current one. `commitMutation` imports it. */
export function useQuestionImport() {
  const { files } = useServices();
  const [preview, setPreview] = useState(null);
  const pickFileMutation = useMutation({
    async mutationFn() {
      const file = await pickFileBytes(files, MAX_QUESTION_FILE_MEGABYTES);
      if (!file) return;
      setPreview(null);
      setPreview(await loadPreview(file));
    },
  });
  const commitMutation = useLibraryMutation(() =>
    commitQuestionImport({ rows: preview.rows }),
  );
  return { preview, pickFileMutation, commitMutation };
}
