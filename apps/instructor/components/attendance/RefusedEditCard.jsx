import {
  Badge,
  Button,
  ButtonRow,
  Card,
  Divider,
  formatDate,
  getErrorMessage,
  joinDetails,
  ListRow,
  Notice,
  showErrorToast,
  StatusBadge,
  Text,
} from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSession } from "../../hooks/sessions/useSessions";
import { removeEdit, requeueEdit } from "../../stores/editQueueStore";

export default function RefusedEditCard({ edit }) {
  const { t } = useTranslation("attendance");
  const session = useSession(edit.sessionId).data;
  const otherEdit =
    edit.refusal.code === "edit_conflict" ? edit.refusal.details : undefined;
  const renderStatus = (status) =>
    status ? (
      <StatusBadge status={status} />
    ) : (
      <Badge label={t("record.cleared")} />
    );

  return (
    <Card>
      <View>
        <Text variant="subtitle">{edit.studentName}</Text>
        {session && (
          <Text variant="caption">
            {joinDetails(
              session.className,
              formatDate(session.startedAt, "dateTime", session.timeZone),
            )}
          </Text>
        )}
      </View>
      <Notice
        tone="warning"
        message={
          edit.refusal.code === "not_found"
            ? t("review.notFound")
            : getErrorMessage(edit.refusal)
        }
      />
      <View>
        <ListRow
          title={t("review.yours")}
          subtitle={edit.note}
          trailing={renderStatus(edit.status)}
        />
        {otherEdit && (
          <>
            <Divider />
            <ListRow
              title={otherEdit.authorName ?? t("history.deletedAuthor")}
              subtitle={joinDetails(
                formatDate(otherEdit.createdAt, "dateTime", session?.timeZone),
                otherEdit.note,
              )}
              trailing={renderStatus(otherEdit.status)}
            />
          </>
        )}
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          label={otherEdit ? t("review.keepTheirs") : t("review.discard")}
          onPress={() => removeEdit(edit.id).catch(showErrorToast)}
        />
        <Button
          label={otherEdit ? t("review.useMine") : t("common:retry")}
          onPress={() => requeueEdit(edit).catch(showErrorToast)}
        />
      </ButtonRow>
    </Card>
  );
}
