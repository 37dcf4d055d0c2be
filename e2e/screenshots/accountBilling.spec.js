import {
  createAccount,
  createClass,
  createStudent,
} from "../../server/test/support/factories.js";
import { openAccount } from "../support/accountActions.js";
import { fillField, pressButton, setAirplaneMode } from "../support/actions.js";
import { test } from "../support/fixtures.js";
import { captureLoadStates, captureWithText } from "../support/screenshots.js";

const PROMPTS = [
  {
    name: "pdf",
    text: "Professor",
    details: { limit: "pdf_export", requiredPlan: "associate" },
  },
  {
    name: "students",
    text: "Professor",
    details: {
      limit: "students",
      requiredPlan: "instructor",
      maxCount: 60,
      requestedCount: 120,
    },
  },
  {
    name: "assistant",
    text: "Got it",
    details: { limit: "pdf_export", requiredPlan: "associate", isOwner: false },
  },
  {
    name: "no-plan",
    text: "Got it",
    details: {
      limit: "students",
      plan: "professor",
      requiredPlan: null,
      maxCount: 3000,
      requestedCount: 3001,
    },
  },
];

async function openAccountScreen(
  { app, openApp },
  { studentCount = 0, ...overrides } = {},
) {
  const owner = await createAccount(app, {
    email: "a.okafor@example.edu",
    ...overrides,
  });
  const classRecord = await createClass(app, owner);
  await Promise.all(
    Array.from({ length: studentCount }, () => createStudent(app, classRecord)),
  );
  const page = await openApp("instructor", owner);
  await openAccount(page, "instructor");
  return page;
}

test("account from the free plan to a paid plan", async ({ app, openApp }) => {
  const page = await openAccountScreen({ app, openApp }, { studentCount: 48 });
  await captureWithText(page, "instructor-account", "48 of 60");
  await pressButton(page, "Upgrade");
  await pressButton(page, /^Associate Professor/, "radio");
  await captureWithText(page, "instructor-plans", "Choose Associate Professor");
  await page.getByText(/^Every plan includes/).scrollIntoViewIfNeeded();
  await captureWithText(
    page,
    "instructor-plans-comparison",
    "Analytics history",
  );
  await pressButton(page, "Choose Associate Professor");
  await captureWithText(page, "instructor-account-paid", "48 of 1,000");
  await setAirplaneMode(page, true);
  await captureWithText(page, "instructor-account-offline", /^You're offline/);
});

test("account over its limits after the plan expired", async ({
  app,
  openApp,
}) => {
  const page = await openAccountScreen(
    { app, openApp },
    {
      studentCount: 120,
      plan: "associate",
      planExpiresAt: "2025-12-18T12:00:00Z",
    },
  );
  await captureWithText(page, "instructor-account-over-limit", "120 of 60");
  await captureLoadStates(page, "instructor-account", {
    urlPattern: "**/api/v1/billing/subscription",
    openScreen: () => openAccount(page, "instructor"),
  });
});

test("plans load states", async ({ app, openApp }) => {
  const page = await openAccountScreen({ app, openApp });
  await captureLoadStates(page, "instructor-plans", {
    urlPattern: "**/api/v1/plans",
    async openScreen() {
      await openAccount(page, "instructor");
      await pressButton(page, "Upgrade");
    },
  });
});

for (const { name, text, details } of PROMPTS) {
  test(`upgrade prompt: ${name}`, async ({ app, openApp }) => {
    const page = await openAccountScreen({ app, openApp });
    await pressButton(page, "Edit name");
    // The prompt opens for any request, so one scripted 402 reaches every variant.
    await page.route("**/api/v1/account", (route) =>
      route.fulfill({
        status: 402,
        json: {
          code: "plan_limit",
          details: { plan: "free", isOwner: true, ...details },
        },
      }),
    );
    await pressButton(page, "Save");
    await captureWithText(page, `instructor-upgrade-${name}`, text);
  });
}

test("upgrade prompt with the comparison and a failed purchase", async ({
  app,
  openApp,
}) => {
  const owner = await createAccount(app);
  await createClass(app, owner, { name: "Biology 101" });
  await createClass(app, owner, { name: "Genetics" });
  const page = await openApp("instructor", owner);
  await openAccount(page, "instructor");
  await pressButton(page, "Manage subscription");
  await pressButton(page, "Fail the next purchase");
  await pressButton(page, "Back");
  await pressButton(page, "New class");
  await fillField(page, "Class name", "Cell Biology Lab");
  await pressButton(page, "Create class");
  await pressButton(page, "Compare plans");
  await captureWithText(
    page,
    "instructor-upgrade-comparison",
    "Analytics history",
  );
  await pressButton(page, "Continue");
  await captureWithText(
    page,
    "instructor-upgrade-failed",
    /^The purchase didn't go through/,
    { hasToast: true },
  );
});
