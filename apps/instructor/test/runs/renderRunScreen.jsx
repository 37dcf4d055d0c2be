import {
  AppRoot,
  initializeTranslations,
  RootNavigator,
} from "@rostrum/account";
import { useEffect } from "react";
import {
  buildDistribution,
  buildQuestion,
} from "../../../../dev/jest/runFixtures";
import { renderApp } from "../../../../dev/jest/screenTest";
import { locales } from "../../locales";
import { runScreens } from "../../navigation/screens/runScreens";

initializeTranslations(locales);

/** Renders a stack of the run screens that starts at `routeName`. */
export function renderRunScreen(routeName, params) {
  function InitialScreen({ navigation }) {
    useEffect(() => navigation.navigate(routeName, params), [navigation]);
    return null;
  }

  function TestApp({ services }) {
    return (
      <AppRoot services={services}>
        <RootNavigator screens={{ Home: InitialScreen, ...runScreens }} />
      </AppRoot>
    );
  }

  return renderApp(TestApp, { services: { DatePicker: () => null } });
}

/** An open question, as staff receive it. */
export function buildQuestionResult(overrides) {
  return buildQuestion({
    correct: [1],
    acceptedAnswers: null,
    distribution: buildDistribution(),
    eligibleCount: 10,
    ...overrides,
  });
}
