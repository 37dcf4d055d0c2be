import { t } from "i18next";
import { string } from "yup";

// Messages are functions, so schemas can be defined before translations load.

/** A trimmed, optional string. */
export function defineText(maxLength) {
  return string()
    .trim()
    .max(maxLength, ({ max }) => t("common:validation.maxLength", { max }));
}

/** `getRequiredMessage` returns the text for an empty value. */
export function defineRequiredText(
  maxLength,
  getRequiredMessage = () => t("common:validation.required"),
) {
  return defineText(maxLength).required(getRequiredMessage);
}

export const optionalEmailSchema = defineText(254).matches(
  /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/,
  {
    message: () => t("common:validation.email"),
    excludeEmptyString: true,
  },
);

/** A typed code of `length` characters; spaces and hyphens are ignored. */
export function defineCode(length, getMessage) {
  return string()
    .transform((code) => code.replace(/[\s-]/g, ""))
    .required(getMessage)
    .length(length, getMessage);
}
