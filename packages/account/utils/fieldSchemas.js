import {
  defineCode,
  defineRequiredText,
  optionalEmailSchema,
} from "@rostrum/ui";
import { t } from "i18next";
import { string } from "yup";

export const displayNameSchema = defineRequiredText(200, () =>
  t("account:validation.nameRequired"),
);

export const emailSchema = optionalEmailSchema.required(() =>
  t("account:validation.emailRequired"),
);

export const passwordSchema = string()
  .required(() => t("account:validation.passwordRequired"))
  .max(128, ({ max }) => t("common:validation.maxLength", { max }));

export const newPasswordSchema = passwordSchema.min(8, ({ min }) =>
  t("common:validation.minLength", { min }),
);

const getResetCodeMessage = () => t("account:validation.codeFormat");

export const resetCodeSchema = defineCode(6, getResetCodeMessage).matches(
  /^\d*$/,
  { message: getResetCodeMessage },
);
