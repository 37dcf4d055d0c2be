import { Avatar, IconButton, ListRow } from "@rostrum/ui";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useRemoveAssistant } from "../../hooks/staff/useAssistants";

export default function AssistantList({ classId, assistants }) {
  const { t } = useTranslation("staff");
  const removeMutation = useRemoveAssistant(classId);

  return (
    <View>
      {assistants.map((assistant) => (
        <ListRow
          key={assistant.id}
          title={assistant.displayName}
          subtitle={assistant.email}
          leading={<Avatar name={assistant.displayName} />}
          trailing={
            <IconButton
              icon={UserMinus}
              color="danger"
              label={t("remove.label", { displayName: assistant.displayName })}
              onPress={() => removeMutation.runAction(assistant)}
            />
          }
        />
      ))}
    </View>
  );
}
