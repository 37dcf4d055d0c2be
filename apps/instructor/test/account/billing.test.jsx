import { TAB_ROLE } from "@rostrum/ui";
import { updateAccount } from "@rostrum/api/resources/account";
import { screen, waitFor } from "@testing-library/react-native";
import { createFakeBilling } from "../../../../dev/instructor/fakeBilling";
import {
  pressButton,
  renderApp,
  stubServer,
  testAccount,
} from "../../../../dev/jest/screenTest";
import App from "../../App";
import { billing as productionBilling } from "../../services/billing";

const plans = ["free", "instructor", "associate", "professor"].map(
  (id, index) => ({
    id,
    maxClasses: 7 + index,
    maxStudents: 70 + index,
    analyticsMonths: 12,
    hasPdfExport: index > 1,
    hasCloudBackup: index > 0,
  }),
);

async function renderWithBilling(billing = createFakeBilling({})) {
  stubServer.setResponse("listPlans", { items: plans });
  stubServer.setResponse("getSubscription", {
    plan: plans[0],
    expiresAt: null,
    classCount: 3,
    largestClassSize: 48,
  });
  stubServer.setResponse("submitReceipt", ({ body }) => ({
    ...testAccount,
    plan: body.receipt.split(":")[1],
  }));
  await renderApp(App, { services: { billing } });
  await screen.findByRole(TAB_ROLE, { name: "Classes" });
  return billing;
}

/** Sends a request that gets a 402, and resolves with "resent" or the code of its error. */
function sendLimitedRequest(details) {
  stubServer.setError("updateAccount", 402, "plan_limit", {
    limit: "pdf_export",
    plan: "free",
    requiredPlan: "associate",
    isOwner: true,
    ...details,
  });
  return updateAccount({}).then(
    () => "resent",
    (error) => error.code,
  );
}

describe("upgrade prompt", () => {
  test("one purchase resends every held request", async () => {
    await renderWithBilling();
    const outcomes = Promise.all([sendLimitedRequest(), sendLimitedRequest()]);
    await waitFor(() =>
      expect(stubServer.getRequests("updateAccount")).toHaveLength(2),
    );
    stubServer.setResponse("updateAccount", testAccount);

    await pressButton("Continue");

    await screen.findByText("You're on the Associate Professor plan");
    expect(await outcomes).toEqual(["resent", "resent"]);
  });

  test("plans below requiredPlan are not offered", async () => {
    await renderWithBilling();

    sendLimitedRequest();

    await screen.findByRole("radio", { name: /^Associate Professor/ });
    expect(screen.queryByRole("radio", { name: /^Instructor/ })).toBeNull();
  });

  test("dismissing rejects the held request", async () => {
    await renderWithBilling();
    const outcome = sendLimitedRequest();

    await pressButton("Not now");

    expect(await outcome).toBe("plan_limit");
  });

  test.each([
    ["fail", "The purchase didn't go through. Your plan is unchanged."],
    ["cancel", "Purchase canceled. Your plan is unchanged."],
  ])(
    "purchase outcome %s shows a toast and submits no receipt",
    async (outcome, message) => {
      const billing = await renderWithBilling();
      billing.setNextOutcome(outcome);
      sendLimitedRequest();

      await pressButton("Continue");

      await screen.findByText(message);
      expect(stubServer.getRequests("submitReceipt")).toEqual([]);
    },
  );

  test.each([
    [{ isOwner: false }, /Ask the owner to upgrade to Associate Professor/],
    [
      {
        limit: "students",
        maxCount: 3000,
        requestedCount: 3001,
        requiredPlan: null,
      },
      /No plan holds that many/,
    ],
  ])(
    "details %j give an explanation and no offer",
    async (details, message) => {
      await renderWithBilling();

      sendLimitedRequest(details);

      await screen.findByText(message);
      expect(screen.queryByRole("button", { name: "Continue" })).toBeNull();
    },
  );
});

describe("Account & subscription", () => {
  test("usage is shown against the server's limits", async () => {
    await renderWithBilling();

    await pressButton("Account");

    expect(await screen.findByText("48 of 70")).toBeOnTheScreen();
  });

  test("the production billing service lists the plans and reports purchases as unavailable", async () => {
    await renderWithBilling(productionBilling);

    await pressButton("Account");
    await pressButton("Upgrade");

    await screen.findByText(/^Purchases aren't available/);
    expect(screen.getAllByRole("radio")).toHaveLength(3);
  });
});
