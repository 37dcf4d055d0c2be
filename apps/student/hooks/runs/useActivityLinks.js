import { useNavigation } from "@react-navigation/native";
import { getActivityLink } from "@rostrum/api/resources/ownRuns";
import { showRetryToast, showToast } from "@rostrum/ui";
import * as Linking from "expo-linking";
import { t } from "i18next";
import { useEffect } from "react";
import { useOpenRun } from "./useOpenRun";

const ACTIVITY_URL_PATTERN =
  /\/activities\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})/;

async function openActivity(activityId, { navigation, openRun }) {
  try {
    const { classId, runId } = await getActivityLink(activityId);
    if (runId) {
      openRun(runId);
    } else {
      navigation.navigate("Class", { classId }, { pop: true });
      showToast(t("runs:link.notOpen"), { tone: "info" });
    }
  } catch (error) {
    if (error.status === 404) {
      showToast(t("runs:link.unavailable"), { tone: "danger" });
    } else {
      showRetryToast(error, () =>
        openActivity(activityId, { navigation, openRun }),
      );
    }
  }
}

/** Opens `rostrum-student://activities/<activityId>` links. */
export function useActivityLinks() {
  const navigation = useNavigation();
  const openRun = useOpenRun();

  useEffect(() => {
    function handleUrl({ url }) {
      const activityId = url?.match(ACTIVITY_URL_PATTERN)?.[1];
      if (!activityId) return;
      Linking.clearInitialURL();
      openActivity(activityId, { navigation, openRun });
    }

    // The native module keeps the latest URL until it is cleared, which covers a link that arrived while signed out.
    handleUrl({ url: Linking.getLinkingURL() });
    const subscription = Linking.addEventListener("url", handleUrl);
    return () => subscription.remove();
  }, [navigation, openRun]);
}
