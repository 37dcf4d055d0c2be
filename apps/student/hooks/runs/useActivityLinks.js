import { useNavigation } from "@react-navigation/native";
import { getActivityLink } from "@rostrum/api/resources/ownRuns";
import { showRetryToast, showToast } from "@rostrum/ui";
import * as Linking from "expo-linking";
import { t } from "i18next";
import { useEffect } from "react";

const ACTIVITY_URL_PATTERN =
  /\/activities\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})/;

async function openActivity(navigation, activityId) {
  try {
    const { classId, runId } = await getActivityLink(activityId);
    if (runId) {
      navigation.navigate("Run", { runId }, { pop: true });
    } else {
      navigation.navigate("Class", { classId }, { pop: true });
      showToast(t("runs:link.notOpen"), { tone: "info" });
    }
  } catch (error) {
    if (error.status === 404)
      showToast(t("runs:link.unavailable"), { tone: "danger" });
    else showRetryToast(error, () => openActivity(navigation, activityId));
  }
}

/** Opens `rostrum-student://activities/<activityId>` links. */
export function useActivityLinks() {
  const navigation = useNavigation();

  useEffect(() => {
    function handleUrl({ url }) {
      const activityId = url?.match(ACTIVITY_URL_PATTERN)?.[1];
      if (!activityId) return;
      Linking.clearInitialURL();
      openActivity(navigation, activityId);
    }

    // The native module keeps the latest URL until it is cleared, which covers a link that arrived while signed out.
    handleUrl({ url: Linking.getLinkingURL() });
    const subscription = Linking.addEventListener("url", handleUrl);
    return () => subscription.remove();
  }, [navigation]);
}
