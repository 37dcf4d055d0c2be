import { createAccount, createOwnedClass } from "./factories.js";
import { createPost } from "./libraryFactories.js";
import { requestJson } from "./requests.js";
import { createTestApp } from "./testApp.js";

/** Creates `author` with a class and one post, and `viewer`, who has neither posted nor commented. */
export async function createCommunityFixture(t) {
  const { app, clock, database } = await createTestApp(t);
  const { owner: author, classRecord } = await createOwnedClass(app);
  const viewer = await createAccount(app, { displayName: "Mei Tanaka" });
  const post = await createPost(app, author, { classId: classRecord.id });
  const postPath = `/community/posts/${post.id}`;
  return {
    app,
    clock,
    database,
    author,
    classRecord,
    viewer,
    post,
    postPath,
    getPost: () => requestJson(app, viewer, `GET ${postPath}`),
    listItems: async (path, actor = viewer) =>
      (await requestJson(app, actor, `GET ${path}`)).items,
    deleteAccount: (account) =>
      database.execute("DELETE FROM accounts WHERE id = $1", [account.id]),
  };
}

/** A community fixture whose viewer follows the author. */
export async function createFollowFixture(t) {
  const fixture = await createCommunityFixture(t);
  await requestJson(
    fixture.app,
    fixture.viewer,
    `PUT /community/follows/${fixture.author.id}`,
  );
  return fixture;
}
