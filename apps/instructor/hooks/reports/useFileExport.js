import { useServices } from "@rostrum/account";
import { showRetryToast } from "@rostrum/ui";
import { onlineManager, useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FileError } from "../../utils/FileError";

/**
 * Downloads a file and opens the share sheet; a failure shows a retry toast.
 * `prepareFile(variables)` resolves with `{ url, fileName, mimeType, headers? }`.
 * `progressLabel` is `null` unless an export is in progress.
 */
export function useFileExport(prepareFile) {
  const { t } = useTranslation("reports");
  const { files, sharing } = useServices();
  const [downloadPercent, setDownloadPercent] = useState(null);

  function handleProgress({ bytesWritten, totalBytes }) {
    if (totalBytes > 0) {
      setDownloadPercent(Math.round((100 * bytesWritten) / totalBytes));
    }
  }

  async function downloadFile(request) {
    try {
      return await files.downloadFile({
        ...request,
        onProgress: handleProgress,
      });
    } catch (error) {
      throw new FileError({
        code: onlineManager.isOnline() ? "download_failed" : "offline",
        message: error.message,
      });
    }
  }

  const mutation = useMutation({
    async mutationFn(variables) {
      const { mimeType, ...request } = await prepareFile(variables);
      await sharing.shareFile({ uri: await downloadFile(request), mimeType });
    },
    onError(error, variables) {
      // The user has just declined the upgrade prompt.
      if (error.code === "plan_limit") return;
      showRetryToast(error, () => mutation.mutate(variables));
    },
    onSettled: () => setDownloadPercent(null),
  });

  const stageLabel =
    downloadPercent === null
      ? t("preparing")
      : t("downloading", { percent: downloadPercent });

  return {
    exportFile: mutation.mutate,
    isExporting: mutation.isPending,
    variables: mutation.variables,
    progressLabel: mutation.isPending ? stageLabel : null,
  };
}
