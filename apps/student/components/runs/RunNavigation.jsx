import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useActivityLinks } from "../../hooks/runs/useActivityLinks";
import { useOpenRun } from "../../hooks/runs/useOpenRun";
import { useRunSync } from "../../hooks/runs/useRunSync";

/** Shows each open question once without a tap, and once more after a check-in. */
export default function RunNavigation() {
  const navigation = useNavigation();
  const openRun = useOpenRun();
  const [shownQuestionIds] = useState(() => new Set());
  const checkInRouteKeyRef = useRef(null);

  useActivityLinks();
  useRunSync((state) => {
    if (state.question === null || state.question.closedAt !== null) return;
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
    openRun(state.run.id);
  });

  return null;
}
