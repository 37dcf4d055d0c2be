import { describeActivity } from "@rostrum/ui";
import Check from "lucide-react-native/icons/check";
import Flag from "lucide-react-native/icons/flag";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";
import CaptionedBadge from "../CaptionedBadge";

const BADGES_BY_STATE = {
  draft: { icon: PencilLine, tone: "warning" },
  published: { icon: Check, tone: "info" },
  live: { icon: Radio, tone: "success" },
  closed: { icon: Flag, tone: "excused" },
};

export default function ActivityHeading({ activity }) {
  const { t } = useTranslation("activities");
  return (
    <CaptionedBadge
      {...BADGES_BY_STATE[activity.state]}
      label={t(`state.${activity.state}`)}
      caption={describeActivity(activity.kind, activity.questionIds.length)}
    />
  );
}
