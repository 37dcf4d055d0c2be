import { useNavigation } from "@react-navigation/native";
import {
  formatDate,
  joinDetails,
  ListGroup,
  ListRow,
  Section,
} from "@rostrum/ui";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import Smartphone from "lucide-react-native/icons/smartphone";
import Unlink from "lucide-react-native/icons/unlink";
import UserCheck from "lucide-react-native/icons/user-check";
import { useTranslation } from "react-i18next";
import { useUnlinkAccount } from "../../hooks/roster/useStudentActions";
import ActionRow from "../classes/ActionRow";

export default function LinkedAccountSection({ student, canEdit }) {
  const { t } = useTranslation("roster");
  const navigation = useNavigation();
  const unlinkMutation = useUnlinkAccount(student);
  const { id, classId, accountId, accountName, accountEmail, linkedAt } =
    student;
  const canChangeLink = canEdit && Boolean(accountEmail);

  return (
    <Section title={t("account.title")}>
      <ListGroup>
        {accountId ? (
          <ListRow
            icon={UserCheck}
            title={accountName ?? t("account.joined")}
            subtitle={joinDetails(
              accountEmail,
              linkedAt &&
                t("account.joinedOn", { date: formatDate(linkedAt, "date") }),
            )}
          />
        ) : (
          <ListRow
            icon={Smartphone}
            title={t("notJoined")}
            subtitle={t("account.notJoinedHint")}
          />
        )}
        {canChangeLink && (
          <ListRow
            icon={ArrowRightLeft}
            title={t("move.action")}
            onPress={() =>
              navigation.navigate("AccountMove", { classId, studentId: id })
            }
          />
        )}
        {canChangeLink && (
          <ActionRow
            icon={Unlink}
            title={t("unlink.action")}
            action={unlinkMutation}
          />
        )}
      </ListGroup>
    </Section>
  );
}
