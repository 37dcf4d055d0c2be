import { t } from "i18next";

/** Maps `error.code` to the user's words. The text can interpolate the fields of `error.details`. */
export function getErrorMessage(error) {
  return t([`errors:${error.code}`, "errors:unknown"], {
    replace: error.details,
  });
}
