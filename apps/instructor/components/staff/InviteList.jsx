import { formatDate, IconButton, Section, Text } from "@rostrum/ui";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { useRevokeInvite } from "../../hooks/staff/useAssistants";
import CodeCard from "../classes/CodeCard";

export default function InviteList({ classId, className, invites }) {
  const { t } = useTranslation("staff");
  const revokeMutation = useRevokeInvite(classId);

  return (
    <Section title={t("invite.section")}>
      <Text variant="caption">{t("invite.instructions")}</Text>
      {invites.map((invite) => (
        <CodeCard
          key={invite.id}
          label={t("invite.expires", {
            date: formatDate(invite.expiresAt, "date"),
          })}
          code={invite.code}
          shareLabel={t("invite.share", { code: invite.code })}
          shareMessage={t("invite.shareMessage", {
            className,
            code: invite.code,
          })}
        >
          <IconButton
            icon={X}
            color="danger"
            label={t("revoke.label", { code: invite.code })}
            onPress={() => revokeMutation.runAction(invite)}
          />
        </CodeCard>
      ))}
    </Section>
  );
}
