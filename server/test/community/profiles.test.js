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

test("a profile without posts or comments is hidden from other accounts", async (t) => {
  const { app, author, viewer } = await createCommunityFixture(t);

  assertError(
    await sendRequest(app, author, `GET /community/profiles/${viewer.id}`),
    404,
    "not_found",
  );
});

test("a hidden profile is readable by its owner", async (t) => {
  const { app, viewer } = await createCommunityFixture(t);

  assert.equal((await getOwnProfile(app, viewer)).isPublic, false);
});

test("a comment makes its author's profile visible", async (t) => {
  const { app, author, viewer, post } = await createCommunityFixture(t);
  await createComment(app, viewer, post);

  const profile = await requestJson(
    app,
    author,
    `GET /community/profiles/${viewer.id}`,
  );

  assert.equal(profile.displayName, viewer.displayName);
});

test("a repeated follow counts once", async (t) => {
  const { app, author, viewer } = await createFollowFixture(t);

  await requestJson(app, viewer, `PUT /community/follows/${author.id}`);

  assert.equal((await getOwnProfile(app, author)).followerCount, 1);
});

test("an unfollow decrements followingCount", async (t) => {
  const { app, author, viewer } = await createFollowFixture(t);

  await requestJson(app, viewer, `DELETE /community/follows/${author.id}`);

  assert.equal((await getOwnProfile(app, viewer)).followingCount, 0);
});

test("deleting an account removes its follows", async (t) => {
  const { app, author, viewer, deleteAccount } = await createFollowFixture(t);

  await deleteAccount(viewer);

  assert.equal((await getOwnProfile(app, author)).followerCount, 0);
});

test("the following list names the followed profiles", async (t) => {
  const { author, viewer, listItems } = await createFollowFixture(t);

  assert.deepEqual(
    getIds(await listItems(`/community/profiles/${viewer.id}/following`)),
    [author.id],
  );
});

test("the follower list omits hidden profiles", async (t) => {
  const { app, author, post, listItems } = await createFollowFixture(t);
  const commenter = await createAccount(app);
  await createComment(app, commenter, post);
  await requestJson(app, commenter, `PUT /community/follows/${author.id}`);

  const followers = await listItems(
    `/community/profiles/${author.id}/followers`,
    author,
  );

  assert.deepEqual(getIds(followers), [commenter.id]);
});

for (const relation of ["follows", "blocks"]) {
  test(`PUT /community/${relation}/:profileId rejects the caller's own profile`, async (t) => {
    const { app, author } = await createCommunityFixture(t);

    assertError(
      await sendRequest(app, author, `PUT /community/${relation}/${author.id}`),
      400,
      "own_profile",
    );
  });
}
