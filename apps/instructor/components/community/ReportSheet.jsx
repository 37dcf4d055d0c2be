import { MenuSheet } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { useReportContent } from "../../hooks/community/useModeration";

const REASONS = ["spam", "abuse", "copyright", "privacy", "other"];

/** Reports the post `postId` or the comment `commentId`. */
export default function ReportSheet({ ref, postId, commentId }) {
  const { t } = useTranslation("community");
  const reportMutation = useReportContent();

  return (
    <MenuSheet
      ref={ref}
      title={t("report.title")}
      message={t("report.message")}
      items={REASONS.map((reason) => ({
        label: t(`report.reasons.${reason}`),
        onPress: () => reportMutation.mutate({ postId, commentId, reason }),
      }))}
    />
  );
}
