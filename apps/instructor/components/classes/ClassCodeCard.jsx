import { useTranslation } from "react-i18next";
import CodeCard from "./CodeCard";

export default function ClassCodeCard({ classRecord: { name, joinCode } }) {
  const { t } = useTranslation("classes");
  return (
    <CodeCard
      label={t("code.label")}
      code={joinCode}
      shareLabel={t("code.share")}
      shareMessage={t("code.shareMessage", { name, joinCode })}
    />
  );
}
