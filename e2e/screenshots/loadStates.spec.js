import { createTestScenario } from "../../server/test/operations/testScenario.js";
import { requestJson } from "../../server/test/support/requests.js";
import { test } from "../support/fixtures.js";
import { captureLoadStates, captureWithText } from "../support/screenshots.js";

const CLASS = /^Biology 101/;
const RUN = /^Cell structure check/;
const RUN_HISTORY = [CLASS, "Activities", "Past results"];
const OWN_PROFILE = ["Open menu", "Profile"];

// Each row: screenshot name, the request that the screen loads, and the controls that lead to it.
const SCREENS = [
  [
    "instructor-archived-classes",
    /classes\?archived=true/,
    ["Open menu", "Archived classes"],
  ],
  [
    "instructor-deleted-classes",
    /deleted-classes/,
    ["Open menu", "Archived classes", "Recently deleted"],
  ],
  [
    "instructor-removed-students",
    /status=removed/,
    [CLASS, "More actions", "Removed students"],
  ],
  ["instructor-requests", /enrollment-requests/, [CLASS, "Review"]],
  [
    "instructor-assistants",
    /assistants$/,
    [CLASS, "More actions", "Assistants"],
  ],
  ["instructor-sessions", /sessions$/, [CLASS, "Sessions"]],
  ["instructor-session-start", /v1\/classes$/, [/^Start/]],
  ["instructor-class-activities", /activities$/, [CLASS, "Activities"]],
  ["instructor-run-history", /\/runs(\?|$)/, RUN_HISTORY],
  ["instructor-run-student", /responses$/, [...RUN_HISTORY, RUN, /^Student 0/]],
  [
    "instructor-run-question",
    /rounds$/,
    [...RUN_HISTORY, RUN, "Questions", /labeled 1/],
  ],
  [
    "instructor-monitor",
    /runs\/[^/]+$/,
    [CLASS, "Activities", /^Cell structure check.*Open/],
  ],
  [
    "instructor-question-picker",
    /questions\?/,
    [CLASS, "Activities", "New activity", "From bank"],
  ],
  ["instructor-followers", /followers/, [...OWN_PROFILE, /follower/i]],
  [
    "instructor-blocked",
    /blocks$/,
    [...OWN_PROFILE, "More actions", /^Blocked/],
  ],
  ["student-attendance", /attendance$/, [CLASS]],
  ["student-activities", /own-runs/, [CLASS, "Activities"]],
  [
    "student-run-review",
    /review$/,
    [CLASS, "Activities", /^Cell structure check.*Quiz · \w{3},/],
  ],
];

async function pressControls(page, names) {
  for (const name of names) {
    const [button, radio, tab] = ["button", "radio", "tab"].map((role) =>
      page.getByRole(role, { name, exact: true }),
    );
    await button.or(radio).or(tab).last().click();
  }
}

for (const [name, urlPattern, controlNames] of SCREENS) {
  test(`${name} load states`, async ({ app, openApp }) => {
    const { actors, params } = await createTestScenario(app, {
      sessionCount: 1,
    });
    await requestJson(
      app,
      actors.owner,
      `POST /sessions/${params.sessionId}/end`,
    );
    const [appName] = name.split("-");
    const page = await openApp(
      appName,
      appName === "student" ? actors.student : actors.owner,
    );

    await captureLoadStates(page, name, {
      urlPattern,
      openScreen: () => pressControls(page, controlNames),
    });
  });
}

test("error boundary", async ({ app, openApp }) => {
  const { actors } = await createTestScenario(app);
  const page = await openApp("instructor", actors.owner);
  await page.route(/classes\?archived=true/, (route) =>
    route.fulfill({ json: { items: [null] } }),
  );
  // React logs the rendering error that this test causes.
  await page.evaluate(() => {
    console.error = () => {};
  });

  await pressControls(page, ["Open menu", "Archived classes"]);

  await captureWithText(page, "instructor-crash", "Something went wrong");
});
