/** A file that cannot be imported or downloaded. `getErrorMessage` maps `code` and `details` to the user's words. */
export class FileError extends Error {
  constructor({ code, message, details }) {
    super(message);
    this.code = code;
    this.details = details;
  }
}
