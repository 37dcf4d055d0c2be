import { useIsFocused } from "@react-navigation/native";
import { useServices } from "@rostrum/account";
import { useIsSocketDisconnected } from "@rostrum/api";
import {
  ButtonRow,
  formatDate,
  hasQueryContent,
  IconButton,
  LiveCounter,
  PlaceholderScreen,
  Screen,
  StackHeader,
  TextButton,
  theme,
  useAndroidBack,
} from "@rostrum/ui";
import { usePrefetchQuery } from "@tanstack/react-query";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import DisplayButton from "../../components/display/DisplayButton";
import LaunchActivityButton from "../../components/runs/LaunchActivityButton";
import CheckInCodes from "../../components/sessions/CheckInCodes";
import CheckInPanel from "../../components/sessions/CheckInPanel";
import EndSessionButton from "../../components/sessions/EndSessionButton";
import { getAttendanceQueryOptions } from "../../hooks/attendance/useAttendance";
import { useLiveState, useSession } from "../../hooks/sessions/useSessions";
import { useSessionSync } from "../../hooks/sessions/useSessionSync";

export default function LiveSessionScreen({ navigation, route }) {
  const { sessionId } = route.params;
  const { t } = useTranslation("sessions");
  const { useKeepAwake } = useServices();
  const isFocused = useIsFocused();
  const isDisconnected = useIsSocketDisconnected();
  const [isExpanded, setIsExpanded] = useState(false);
  const sessionQuery = useSession(sessionId);
  const session = sessionQuery.data;
  const liveQuery = useLiveState(sessionId);
  const liveState = liveQuery.data;
  const hasEnded = liveState?.state === "ended";

  useKeepAwake();
  useAndroidBack(() => setIsExpanded(false), isExpanded && isFocused);
  useSessionSync({ sessionId, classId: session?.classId });
  // Marking by hand must work when the connection drops during the session.
  usePrefetchQuery(getAttendanceQueryOptions(sessionId));

  useEffect(() => {
    if (hasEnded && isFocused) {
      navigation.replace("SessionResults", { sessionId });
    }
  }, [hasEnded, isFocused, navigation, sessionId]);

  const bannerProps = {
    isDisconnected,
    offlineMessage: t("common:liveNeedsConnection"),
  };
  if (!hasQueryContent(sessionQuery)) {
    return (
      <PlaceholderScreen
        query={sessionQuery}
        header={<StackHeader title={t("live.title")} />}
        {...bannerProps}
      />
    );
  }

  const toggleExpanded = () => setIsExpanded(!isExpanded);
  const header = (
    <StackHeader
      backIcon={ChevronDown}
      title={session.className}
      subtitle={t("live.subtitle", {
        mode: t(`common:mode.${session.mode}`),
        time: formatDate(session.lateAt, "time", session.timeZone),
      })}
      actions={
        <>
          <IconButton
            icon={SlidersHorizontal}
            label={t("settings.title")}
            onPress={() =>
              navigation.navigate("SessionSettings", { sessionId })
            }
          />
          <DisplayButton classId={session.classId} />
        </>
      }
    />
  );
  const actions = (
    <ButtonRow>
      <LaunchActivityButton session={session} />
      <EndSessionButton sessionId={sessionId} />
    </ButtonRow>
  );
  const expandedFooter = (
    <>
      {liveState && (
        <LiveCounter
          count={liveState.checkedInCount}
          total={liveState.studentCount}
          label={t("live.checkedIn")}
        />
      )}
      <TextButton label={t("live.showControls")} onPress={toggleExpanded} />
    </>
  );
  const layoutProps = isExpanded
    ? { background: "brand", footer: expandedFooter }
    : { header, footer: actions };

  return (
    <Screen {...layoutProps} {...bannerProps}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <CheckInCodes
          session={session}
          isExpanded={isExpanded}
          onToggle={toggleExpanded}
        />
        {!isExpanded && (
          <CheckInPanel session={session} liveQuery={liveQuery} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    backgroundColor: theme.colors.brand,
  },
});
