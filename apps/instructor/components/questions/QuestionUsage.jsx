import { formatPercent, joinDetails, Text } from "@rostrum/ui";
import upperFirst from "lodash/upperFirst";
import { useTranslation } from "react-i18next";

/** The tags, usage figures and origin of a bank question. */
export default function QuestionUsage({ question }) {
  const { t } = useTranslation("questions");
  const { tags, useCount, correctRate, sourcePostId } = question;
  const details = joinDetails(
    tags.map((tag) => `#${tag}`).join(" "),
    useCount > 0 && t("usage.count", { count: useCount }),
    correctRate !== null &&
      t("usage.correct", { rate: formatPercent(correctRate) }),
    sourcePostId && t("usage.imported"),
  );

  return (
    <Text variant="caption">{upperFirst(details) || t("usage.unused")}</Text>
  );
}
