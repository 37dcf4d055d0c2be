import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createCommunityFixture,
  createFollowFixture,
} from "../support/communityFixture.js";
import { createAccount } from "../support/factories.js";
import { createComment } from "../support/libraryFactories.js";
import { assertError, requestJson, sendRequest } from "../support/requests.js";

function getOwnProfile(app, account) {
  return requestJson(app, account, `GET /community/profiles/${account.id}`);
}

function getIds(items) {
  return items.map((item) => item.id);
}

test("a block hides the author's posts from the feed", async (t) => {
  const { app, author, viewer, listItems } = await createCommunityFixture(t);

  await requestJson(app, viewer, `PUT /community/blocks/${author.id}`);

  assert.deepEqual(await listItems("/community/posts"), []);
});

test("a block hides only the blocked account's comments", async (t) => {
  const { app, viewer, post, postPath, listItems, deleteAccount } =
    await createCommunityFixture(t);
  const [blockedAccount, deletedAccount] = await Promise.all([
    createAccount(app),
    createAccount(app),
  ]);
  await createComment(app, blockedAccount, post);
  const expectedComment = await createComment(app, deletedAccount, post);
  await deleteAccount(deletedAccount);

  await requestJson(app, viewer, `PUT /community/blocks/${blockedAccount.id}`);

  assert.deepEqual(getIds(await listItems(`${postPath}/comments`)), [
    expectedComment.id,
  ]);
});

test("a blocked account cannot comment on the blocker's post", async (t) => {
  const { app, author, viewer, post, postPath } =
    await createCommunityFixture(t);
  await createComment(app, viewer, post);
  await requestJson(app, author, `PUT /community/blocks/${viewer.id}`);

  const response = await sendRequest(app, viewer, `POST ${postPath}/comments`, {
    body: "Again",
  });

  assertError(response, 404, "not_found");
});

test("a block removes the follows in both directions", async (t) => {
  const { app, author, viewer, post } = await createFollowFixture(t);
  await createComment(app, viewer, post);
  await requestJson(app, author, `PUT /community/follows/${viewer.id}`);

  await requestJson(app, author, `PUT /community/blocks/${viewer.id}`);

  const { followerCount, followingCount } = await getOwnProfile(app, author);
  assert.deepEqual([followerCount, followingCount], [0, 0]);
});

test("a repeated block lists the profile once", async (t) => {
  const { app, author, viewer, listItems } = await createCommunityFixture(t);

  await requestJson(app, viewer, `PUT /community/blocks/${author.id}`);
  await requestJson(app, viewer, `PUT /community/blocks/${author.id}`);

  assert.deepEqual(getIds(await listItems("/community/blocks")), [author.id]);
});

test("an unblock restores the author's posts", async (t) => {
  const { app, author, viewer, post, listItems } =
    await createCommunityFixture(t);
  await requestJson(app, viewer, `PUT /community/blocks/${author.id}`);

  await requestJson(app, viewer, `DELETE /community/blocks/${author.id}`);

  assert.deepEqual(getIds(await listItems("/community/posts")), [post.id]);
});
