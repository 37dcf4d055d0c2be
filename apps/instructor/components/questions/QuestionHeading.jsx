import CircleDot from "lucide-react-native/icons/circle-dot";
import ListChecks from "lucide-react-native/icons/list-checks";
import Star from "lucide-react-native/icons/star";
import TextCursorInput from "lucide-react-native/icons/text-cursor-input";
import ToggleLeft from "lucide-react-native/icons/toggle-left";
import { useTranslation } from "react-i18next";
import CaptionedBadge from "../CaptionedBadge";

const ICONS_BY_TYPE = {
  single: CircleDot,
  multiple: ListChecks,
  true_false: ToggleLeft,
  short_text: TextCursorInput,
  rating: Star,
};

export default function QuestionHeading({ type, caption }) {
  const { t } = useTranslation("common");
  return (
    <CaptionedBadge
      icon={ICONS_BY_TYPE[type]}
      label={t(`questionType.${type}`)}
      caption={caption}
    />
  );
}
