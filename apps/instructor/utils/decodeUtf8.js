import { FileError } from "./FileError.js";

/** Removes a byte order mark, and throws `invalid_utf8` for any other encoding. */
export function decodeUtf8(bytes) {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (error) {
    throw new FileError({ code: "invalid_utf8", message: error.message });
  }
}
