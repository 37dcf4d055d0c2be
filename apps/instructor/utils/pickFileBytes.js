import { assertFileSize } from "./assertFileSize.js";
import { FileError } from "./FileError.js";

const DEFAULT_MAX_MEGABYTES = 10;

/** Resolves with `{ name, bytes }`, or `null` when the user cancels. An oversized file is never read. */
export async function pickFileBytes(
  files,
  maxMegabytes = DEFAULT_MAX_MEGABYTES,
) {
  const file = await files.pickFile();
  if (!file) return null;
  assertFileSize(file.size, maxMegabytes);
  try {
    return { name: file.name, bytes: await file.readBytes() };
  } catch (error) {
    throw new FileError({ code: "file_unreadable", message: error.message });
  }
}
