import {
  createAccount,
  createClass,
} from "../../server/test/support/factories.js";
import { openAccount } from "../support/accountActions.js";
import { getVisibleText, pickFile, pressButton } from "../support/actions.js";
import { expect, test } from "../support/fixtures.js";

function createRosterFile(rowCount) {
  const rows = Array.from(
    { length: rowCount },
    (value, index) => `S${index},Student ${index},s${index}@example.edu`,
  );
  return {
    name: "roster.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(["student_id,name,email", ...rows].join("\n")),
  };
}

function expectCurrentPlan(page, name) {
  return expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
}

async function buyInstructorPlan({ app, openApp }) {
  const page = await openApp("instructor", await createAccount(app));
  await openAccount(page, "instructor");
  await pressButton(page, "Upgrade");
  await pressButton(page, "Choose Instructor");
  await expectCurrentPlan(page, "Instructor");
  return page;
}

test("a free account imports 120 students through the upgrade prompt", async ({
  app,
  openApp,
}) => {
  const owner = await createAccount(app);
  await createClass(app, owner, { name: "Biology 101" });
  const page = await openApp("instructor", owner);
  await pressButton(page, /^Biology 101/);
  await pressButton(page, "Import roster");
  await pickFile(page, "Choose file", createRosterFile(120));

  await pressButton(page, "Import 120 students");
  await expect(
    getVisibleText(page, /60 students per class.*Upgrade to Instructor/),
  ).toBeVisible();
  await pressButton(page, "Continue");

  await expect(page.getByRole("radio", { name: "Roster 120" })).toBeVisible();
});

test("canceling through Manage subscription returns to the free plan", async ({
  app,
  openApp,
}) => {
  const page = await buyInstructorPlan({ app, openApp });

  await pressButton(page, "Manage subscription");
  await pressButton(page, "Cancel the subscription");

  await expectCurrentPlan(page, "Free");
});

test("Restore purchases renews an expired plan", async ({ app, openApp }) => {
  const page = await buyInstructorPlan({ app, openApp });
  app.context.clock.advanceSeconds(31 * 24 * 60 * 60);
  await page.reload();
  await openAccount(page, "instructor");
  await expectCurrentPlan(page, "Free");

  await pressButton(page, "Restore purchases");

  await expectCurrentPlan(page, "Instructor");
});
