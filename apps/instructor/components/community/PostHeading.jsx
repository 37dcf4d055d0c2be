import { describeActivity } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import CardHeading from "../CardHeading";

export default function PostHeading({ post }) {
  const { t } = useTranslation("community");
  return (
    <CardHeading
      label={t(`categories.${post.category}`)}
      caption={describeActivity(post.kind, post.questionCount)}
    />
  );
}
