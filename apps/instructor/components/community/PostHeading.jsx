import { describeActivity } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import CaptionedBadge from "../CaptionedBadge";

export default function PostHeading({ post }) {
  const { t } = useTranslation("community");
  return (
    <CaptionedBadge
      label={t(`categories.${post.category}`)}
      caption={describeActivity(post.kind, post.questionCount)}
    />
  );
}
