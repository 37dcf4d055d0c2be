import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";

function getDownloadDirectory() {
  return new Directory(Paths.cache, "downloads");
}

export const files = {
  /** Resolves with `{ name, size, readBytes }`, or `null` when the user cancels. `readBytes` works once. */
  async pickFile() {
    // Android providers report CSV and GIFT files under many MIME types, so a filter would hide valid files.
    const { canceled, assets } = await getDocumentAsync({
      type: "*/*",
      copyToCacheDirectory: true,
    });
    if (canceled) return null;
    const cachedCopy = new File(assets[0].uri);
    return {
      name: assets[0].name,
      size: cachedCopy.size,
      readBytes: () => cachedCopy.bytes().finally(() => cachedCopy.delete()),
    };
  },

  /** Resolves with the URI of the cached file. `onProgress` receives `{ bytesWritten, totalBytes }`. */
  async downloadFile({ url, fileName, headers, onProgress }) {
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    const file = await File.downloadFileAsync(
      url,
      new File(directory, fileName),
      { idempotent: true, headers, onProgress },
    );
    return file.uri;
  },

  deleteDownloads() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
  },
};
