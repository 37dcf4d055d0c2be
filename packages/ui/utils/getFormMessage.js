import { t } from "i18next";

/** Returns the error to show beside the submit button of a `useForm` result, since an invalid field may be scrolled out of view. */
export function getFormMessage(form) {
  const hasInvalidFields = form.submitCount > 0 && !form.isValid;
  return hasInvalidFields ? t("common:validation.summary") : form.status;
}
