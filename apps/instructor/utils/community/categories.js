import { t } from "i18next";

/** Returns `{ value, label }` for every category. A test compares the keys with the API contract. */
export function getCategoryOptions() {
  const labelsByCategory = t("community:categories", { returnObjects: true });
  return Object.entries(labelsByCategory).map(([value, label]) => ({
    value,
    label,
  }));
}
