import { StackActions, StackRouter } from "@react-navigation/native";
import { overrideStackRouter } from "../navigation/overrideStackRouter";

const routeNames = ["Home", "Editor", "Class", "Run"];

/** Returns the route names after the Editor screen replaces itself with Class. */
function replaceEditor(stackNames) {
  const routes = stackNames.map((name) => ({ key: name, name }));
  const state = {
    key: "stack",
    type: "stack",
    index: routes.length - 1,
    routes,
    routeNames,
    preloadedRoutes: [],
  };
  const action = { ...StackActions.replace("Class"), source: "Editor" };
  const options = { routeNames, routeParamList: {}, routeGetIdList: {} };
  return overrideStackRouter(StackRouter({}))
    .getStateForAction(state, action, options)
    .routes.map((route) => route.name);
}

test("a replace from a closed screen is ignored", () => {
  expect(replaceEditor(["Home"])).toEqual(["Home"]);
});

test("a replace from a covered screen leaves the top screen", () => {
  expect(replaceEditor(["Home", "Editor", "Run"])).toEqual([
    "Home",
    "Class",
    "Run",
  ]);
});
