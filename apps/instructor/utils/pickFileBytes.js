import { FileError } from "./FileError.js";

const MAX_FILE_MEGABYTES = 10;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

/** Resolves with `{ name, bytes }`, or `null` when the user cancels. An oversized file is never read. */
export async function pickFileBytes(files) {
  const file = await files.pickFile();
  if (!file) return null;
  if (file.size > MAX_FILE_BYTES) {
    throw new FileError({
      code: "file_too_large",
      message: `File size ${file.size} exceeds ${MAX_FILE_BYTES} bytes.`,
      details: { maxMegabytes: MAX_FILE_MEGABYTES },
    });
  }
  try {
    return { name: file.name, bytes: await file.readBytes() };
  } catch (error) {
    throw new FileError({ code: "file_unreadable", message: error.message });
  }
}
