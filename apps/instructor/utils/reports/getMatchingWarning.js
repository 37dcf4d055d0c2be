import { t } from "i18next";

/** Says which students the target of `layout` cannot identify; `null` when it can identify all of them. */
export function getMatchingWarning(
  layout,
  { externalIdType, missingUsernameCount },
) {
  const requiresUsername =
    layout === "blackboard" ||
    (layout === "canvas" && externalIdType === "email");
  if (requiresUsername && missingUsernameCount > 0) {
    return t("reports:gradebook.missingUsernames", {
      count: missingUsernameCount,
      layout: t(`reports:gradebook.layouts.${layout}`),
    });
  }
  if (layout === "brightspace" && externalIdType !== "institution") {
    return t("reports:gradebook.missingInstitutionIds");
  }
  return null;
}
