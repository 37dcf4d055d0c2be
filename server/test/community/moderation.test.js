import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createCommunityFixture } from "../support/communityFixture.js";
import { createComment } from "../support/libraryFactories.js";
import { runScript } from "../support/operatorScripts.js";
import { assertError, requestJson, sendRequest } from "../support/requests.js";

async function createReportedComment(t, body) {
  const fixture = await createCommunityFixture(t);
  const { app, author, viewer, post } = fixture;
  const comment = await createComment(app, author, post, body);
  await requestJson(
    app,
    viewer,
    `PUT /community/comments/${comment.id}/report`,
    { reason: "abuse" },
  );
  return { ...fixture, comment };
}

test("moderate list counts one report per account", async (t) => {
  const { app, viewer, post, postPath } = await createCommunityFixture(t);
  await requestJson(app, viewer, `PUT ${postPath}/report`, { reason: "spam" });
  await requestJson(app, viewer, `PUT ${postPath}/report`, { reason: "spam" });

  assert.match(
    await runScript(app, "moderate.js", "list"),
    new RegExp(`^post ${post.id} .*\n  reports: 1 \\(spam\\)`),
  );
});

test("moderate list replaces control characters in reported text", async (t) => {
  const { app } = await createReportedComment(t, "one\u001btwo\nthree");

  assert.match(
    await runScript(app, "moderate.js", "list"),
    /text: one two three$/,
  );
});

test("moderate remove deletes a post", async (t) => {
  const { app, post, listItems } = await createCommunityFixture(t);

  await runScript(app, "moderate.js", "remove", post.id);

  assert.deepEqual(await listItems("/community/posts"), []);
});

test("moderate remove deletes a comment", async (t) => {
  const { app, comment, getPost } = await createReportedComment(t);

  await runScript(app, "moderate.js", "remove", comment.id);

  assert.equal((await getPost()).commentCount, 0);
});

test("moderate dismiss closes the reports", async (t) => {
  const { app, comment } = await createReportedComment(t);

  await runScript(app, "moderate.js", "dismiss", comment.id);

  assert.equal(await runScript(app, "moderate.js", "list"), "No open reports.");
});

test("moderate remove exits with status 1 for an unknown ID", async (t) => {
  const { app } = await createCommunityFixture(t);

  await assert.rejects(runScript(app, "moderate.js", "remove", randomUUID()), {
    code: 1,
    stderr: /No post or comment has ID/,
  });
});

test("a post that an operator removed cannot be published again", async (t) => {
  const { app, author, post } = await createCommunityFixture(t);
  await runScript(app, "moderate.js", "remove", post.id);

  const response = await sendRequest(app, author, "POST /community/posts", {
    activityId: post.activityId,
    category: "biology",
  });

  assertError(response, 403, "activity_moderated");
});
