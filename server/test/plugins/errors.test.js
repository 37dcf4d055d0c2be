import { test } from "node:test";
import { assertError, sendRequest } from "../support/requests.js";
import { createTestApp } from "../support/testApp.js";

const email = "ada@example.edu";

test("an unknown route returns 404", async (t) => {
  const { app } = await createTestApp(t);

  assertError(await sendRequest(app, null, "GET /unknown"), 404, "not_found");
});

test("a route that is not public returns 401 without a token", async (t) => {
  const { app } = await createTestApp(t);

  assertError(
    await sendRequest(app, null, "GET /account"),
    401,
    "invalid_token",
  );
});

test("a body over 2 MB returns 413", async (t) => {
  const { app } = await createTestApp(t);

  const response = await sendRequest(app, null, "POST /auth/sign-in", {
    email,
    password: "x".repeat(2 ** 21),
  });

  assertError(response, 413, "body_too_large");
});

for (const [description, password] of [
  ["a number", 12345678],
  ["a NUL", "pass\0word"],
  ["a lone surrogate", "pass\ud800word"],
]) {
  test(`${description} in a text field returns 400`, async (t) => {
    const { app } = await createTestApp(t);

    assertError(
      await sendRequest(app, null, "POST /auth/sign-in", { email, password }),
      400,
      "validation_failed",
    );
  });
}
