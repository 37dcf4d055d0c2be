import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";

export const files = {
  /** Resolves with `{ name, size, readBytes }`, or `null` when the user cancels. */
  async pickFile() {
    // Android providers report CSV and GIFT files under many MIME types, so a filter would hide valid files.
    const { canceled, assets } = await getDocumentAsync({
      type: "*/*",
      copyToCacheDirectory: true,
    });
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return {
      name: assets[0].name,
      size: file.size,
      readBytes: () => file.bytes(),
    };
  },

  /** Resolves with the URI of the cached file. `onProgress` receives `{ bytesWritten, totalBytes }`. */
  async downloadFile({ url, fileName, headers, onProgress }) {
    const file = await File.downloadFileAsync(
      url,
      new File(Paths.cache, fileName),
      { idempotent: true, headers, onProgress },
    );
    return file.uri;
  },
};
