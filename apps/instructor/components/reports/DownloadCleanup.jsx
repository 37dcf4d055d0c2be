import { useServices } from "@rostrum/account";
import { useEffect } from "react";

/** Deletes downloaded reports and gradebooks when the account signs out. */
export default function DownloadCleanup() {
  const { files } = useServices();
  useEffect(() => () => files.deleteDownloads(), [files]);
  return null;
}
