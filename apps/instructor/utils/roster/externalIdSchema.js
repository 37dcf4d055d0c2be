import { defineRequiredText } from "@rostrum/ui";
import { t } from "i18next";

export const externalIdSchema = defineRequiredText(254, () =>
  t("roster:editor.externalIdRequired"),
);
