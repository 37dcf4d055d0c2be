import { useTranslation } from "react-i18next";
import { useIsOnline } from "../hooks/useIsOnline";
import { hasQueryContent } from "../utils/hasQueryContent";
import Notice from "./Notice";

/** Marks cached content as stale when its refetch failed although the device is online. */
export default function RefetchErrorNotice({ query, style }) {
  const { t } = useTranslation("common");
  const isOnline = useIsOnline();
  if (!isOnline || !query.isError || !hasQueryContent(query)) return null;

  return (
    <Notice
      tone="warning"
      message={t("loadError.stale")}
      action={{ label: t("retry"), onPress: query.refetch }}
      style={style}
    />
  );
}
