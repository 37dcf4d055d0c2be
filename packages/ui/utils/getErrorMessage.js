import { t } from "i18next";

/** Maps `error.code` to its translated message. The text can interpolate the fields of `error.details`. */
export function getErrorMessage(error) {
  return t([`errors:${error.code}`, "errors:unknown"], {
    replace: error.details,
  });
}
