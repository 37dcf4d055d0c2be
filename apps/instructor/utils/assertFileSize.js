import { FileError } from "./FileError.js";

const BYTES_PER_MEGABYTE = 1024 * 1024;

export function assertFileSize(byteCount, maxMegabytes) {
  if (byteCount > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new FileError({
      code: "file_too_large",
      message: `File size ${byteCount} bytes exceeds ${maxMegabytes} MB.`,
      details: { maxMegabytes },
    });
  }
}
