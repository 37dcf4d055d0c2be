import { Badge, Row } from "@rostrum/ui";
import Clock from "lucide-react-native/icons/clock";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";

export default function ClassBadges({ classRecord }) {
  const { t } = useTranslation("classes");
  const { role, ownerName, pendingCount, archived } = classRecord;
  const hasRequests = pendingCount > 0 && !archived;
  if (role === "owner" && !hasRequests) return null;

  return (
    <Row isWrapping>
      {hasRequests && (
        <Badge
          tone="warning"
          icon={Clock}
          label={t("card.waiting", { count: pendingCount })}
        />
      )}
      {role === "assistant" && (
        <Badge icon={Users} label={t("card.assisting", { ownerName })} />
      )}
    </Row>
  );
}
