import { useNavigation } from "@react-navigation/native";
import { getServerTimeMs } from "@rostrum/api";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useActivityLinks } from "../../hooks/runs/useActivityLinks";
import { useRunSync } from "../../hooks/runs/useRunSync";
import { getQuestionPhase } from "../../utils/runState";

/** Shows each open, unanswered question once without a tap, and once more after a check-in. */
export default function RunNavigation() {
  const navigation = useNavigation();
  const [shownQuestionIds] = useState(() => new Set());
  const checkInRouteKeyRef = useRef(null);

  useActivityLinks();
  useRunSync((state) => {
    if (getQuestionPhase(state, getServerTimeMs()) !== "answering") return;
    const route = navigation.getCurrentRoute();
    if (
      route?.name === "CheckInResult" &&
      route.key !== checkInRouteKeyRef.current
    ) {
      checkInRouteKeyRef.current = route.key;
      shownQuestionIds.clear();
    }
    if (shownQuestionIds.has(state.question.id)) return;
    shownQuestionIds.add(state.question.id);
    Keyboard.dismiss();
    navigation.navigate("Run", { runId: state.run.id }, { pop: true });
  });

  return null;
}
