import Ban from "lucide-react-native/icons/ban";
import Check from "lucide-react-native/icons/check";
import Minus from "lucide-react-native/icons/minus";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import Badge from "../components/Badge";

/** A badge for how `response` counts; nothing for an answer that is not graded or not revealed. */
export default function AnswerVerdict({ question, response }) {
  const { t } = useTranslation("answers");

  if (question.voided) {
    return <Badge tone="excused" icon={Ban} label={t("voided")} />;
  }
  if (!response) {
    return <Badge tone="warning" icon={Minus} label={t("unanswered")} />;
  }
  if (response.isCorrect === true) {
    return <Badge tone="success" icon={Check} label={t("correct")} />;
  }
  if (response.isCorrect === false) {
    return <Badge tone="danger" icon={X} label={t("incorrect")} />;
  }
  return null;
}
