import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import times from "lodash-es/times.js";
import { createCommunityFixture } from "../support/communityFixture.js";
import { createAccount } from "../support/factories.js";
import {
  createComment,
  createPost,
  listAllPages,
} from "../support/libraryFactories.js";
import { assertError, requestJson, sendRequest } from "../support/requests.js";

test("concurrent repeated likes count once per account", async (t) => {
  const { app, postPath, getPost } = await createCommunityFixture(t);
  const accounts = await Promise.all(times(20, () => createAccount(app)));

  await Promise.all(
    [...accounts, ...accounts].map((account) =>
      requestJson(app, account, `PUT ${postPath}/like`),
    ),
  );

  assert.equal((await getPost()).likeCount, 20);
});

test("a repeated unlike decrements likeCount once", async (t) => {
  const { app, author, viewer, postPath } = await createCommunityFixture(t);
  await requestJson(app, author, `PUT ${postPath}/like`);
  await requestJson(app, viewer, `PUT ${postPath}/like`);

  await requestJson(app, viewer, `DELETE ${postPath}/like`);
  const like = await requestJson(app, viewer, `DELETE ${postPath}/like`);

  assert.deepEqual(like, { likeCount: 1, isLiked: false });
});

test("isLiked reflects only the viewer's like", async (t) => {
  const { app, author, postPath, getPost } = await createCommunityFixture(t);

  const authorLike = await requestJson(app, author, `PUT ${postPath}/like`);

  assert.deepEqual(
    [authorLike.isLiked, (await getPost()).isLiked],
    [true, false],
  );
});

test("concurrent deletions of accounts that like each other's posts keep likeCount exact", async (t) => {
  const { app, viewer, post, postPath, getPost, deleteAccount } =
    await createCommunityFixture(t);
  const accounts = await Promise.all(times(6, () => createAccount(app)));
  const posts = await Promise.all(
    accounts.map((account) => createPost(app, account)),
  );
  for (const { id } of [...posts, post]) {
    await Promise.all(
      accounts.map((account) =>
        requestJson(app, account, `PUT /community/posts/${id}/like`),
      ),
    );
  }
  await requestJson(app, viewer, `PUT ${postPath}/like`);

  await Promise.all(accounts.map(deleteAccount));

  assert.equal((await getPost()).likeCount, 1);
});

test("comments are paged newest first", async (t) => {
  const { app, clock, viewer, post, postPath } =
    await createCommunityFixture(t);
  for (const body of ["One", "Two", "Three"]) {
    await createComment(app, viewer, post, body);
    clock.advanceSeconds(1);
  }

  const comments = await listAllPages(
    app,
    viewer,
    `${postPath}/comments?limit=2`,
  );

  assert.deepEqual(
    comments.map((comment) => comment.body),
    ["Three", "Two", "One"],
  );
});

test("a retried comment counts once", async (t) => {
  const { app, viewer, postPath, getPost } = await createCommunityFixture(t);
  const body = { id: randomUUID(), body: "Thanks!" };

  await Promise.all(
    times(3, () => requestJson(app, viewer, `POST ${postPath}/comments`, body)),
  );

  assert.equal((await getPost()).commentCount, 1);
});

test("a comment of 1,001 characters is rejected", async (t) => {
  const { app, viewer, postPath } = await createCommunityFixture(t);

  const response = await sendRequest(app, viewer, `POST ${postPath}/comments`, {
    body: "x".repeat(1001),
  });

  assertError(response, 400, "validation_failed");
});

test("a deleted comment is not listed", async (t) => {
  const { app, viewer, post, postPath, listItems } =
    await createCommunityFixture(t);
  const comment = await createComment(app, viewer, post);

  await requestJson(app, viewer, `DELETE /community/comments/${comment.id}`);

  assert.deepEqual(await listItems(`${postPath}/comments`), []);
});

test("concurrent deletions of one comment decrement commentCount once", async (t) => {
  const { app, author, viewer, post, getPost } =
    await createCommunityFixture(t);
  await createComment(app, author, post);
  const comment = await createComment(app, viewer, post);

  await Promise.all(
    times(3, () =>
      sendRequest(app, viewer, `DELETE /community/comments/${comment.id}`),
    ),
  );

  assert.equal((await getPost()).commentCount, 1);
});

test("only its author can delete a comment", async (t) => {
  const { app, author, viewer, post } = await createCommunityFixture(t);
  const comment = await createComment(app, viewer, post);

  const response = await sendRequest(
    app,
    author,
    `DELETE /community/comments/${comment.id}`,
  );

  assertError(response, 404, "not_found");
});

test("the comment of a deleted account remains without an author", async (t) => {
  const { app, post, postPath, deleteAccount, listItems } =
    await createCommunityFixture(t);
  const commenter = await createAccount(app);
  const comment = await createComment(app, commenter, post);

  await deleteAccount(commenter);

  assert.deepEqual(await listItems(`${postPath}/comments`), [
    { ...comment, authorId: null, authorName: null },
  ]);
});
