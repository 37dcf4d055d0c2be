import { hasQueryContent, PlaceholderScreen } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import SessionHeader from "../../components/sessions/SessionHeader";
import SessionSettingsForm from "../../components/sessions/SessionSettingsForm";
import { useSession } from "../../hooks/sessions/useSessions";

export default function SessionSettingsScreen({ route }) {
  const { t } = useTranslation("sessions");
  const query = useSession(route.params.sessionId);
  const header = (
    <SessionHeader title={t("settings.title")} session={query.data} />
  );

  if (!hasQueryContent(query)) {
    return <PlaceholderScreen skeleton="form" query={query} header={header} />;
  }
  return <SessionSettingsForm header={header} session={query.data} />;
}
