import { useNavigation } from "@react-navigation/native";
import { Card, joinDetails, Text } from "@rostrum/ui";
import { useTranslation } from "react-i18next";
import ActivityHeading from "./ActivityHeading";

export default function ActivityCard({ activity, showsClass = false }) {
  const { t } = useTranslation("activities");
  const navigation = useNavigation();
  const details = joinDetails(
    showsClass && (activity.className ?? t("noClass")),
    activity.runCount > 0 && t("runCount", { count: activity.runCount }),
    activity.postId && t("inCommunity"),
  );

  return (
    <Card
      onPress={() =>
        navigation.navigate("Activity", { activityId: activity.id })
      }
    >
      <ActivityHeading activity={activity} />
      <Text variant="subtitle">{activity.title}</Text>
      {details !== "" && <Text variant="caption">{details}</Text>}
    </Card>
  );
}
