import { ApiError, createNotFoundError } from "../../lib/errors.js";
import { loadPage } from "../../lib/pagination.js";
import * as repository from "./repository.js";

export async function getProfile({ database }, { accountId, profileId }) {
  const profile = await repository.findVisibleProfile(database, {
    viewerId: accountId,
    profileId,
  });
  if (!profile) throw createNotFoundError();
  return profile;
}

async function authorizeOtherProfile(context, { accountId, profileId }) {
  if (accountId === profileId) {
    throw new ApiError(
      400,
      "own_profile",
      "profileId must differ from the caller's account ID.",
    );
  }
  await getProfile(context, { accountId, profileId });
}

export async function listRelatedProfiles(
  context,
  { accountId, profileId, relation, cursor, limit },
) {
  await getProfile(context, { accountId, profileId });
  return loadPage({ cursor, limit }, (range) =>
    repository.findRelatedProfiles(context.database, {
      viewerId: accountId,
      profileId,
      relation,
      ...range,
    }),
  );
}

export async function followProfile(context, { accountId, profileId }) {
  await authorizeOtherProfile(context, { accountId, profileId });
  await repository.insertFollow(context.database, {
    accountId,
    profileId,
    createdAt: context.clock.now(),
  });
}

export async function unfollowProfile({ database }, { accountId, profileId }) {
  await repository.deleteFollow(database, { accountId, profileId });
}

export async function listBlockedProfiles({ database }, { accountId }) {
  return { items: await repository.findBlockedProfiles(database, accountId) };
}

export async function blockProfile(context, { accountId, profileId }) {
  // The block itself hides the profile, so a retry would otherwise get 404.
  if (await repository.hasBlock(context.database, { accountId, profileId })) {
    return;
  }
  await authorizeOtherProfile(context, { accountId, profileId });
  await context.database.runTransaction(async (transaction) => {
    await repository.insertBlock(transaction, { accountId, profileId });
    await repository.deleteMutualFollows(transaction, { accountId, profileId });
  });
}

export async function unblockProfile({ database }, { accountId, profileId }) {
  await repository.deleteBlock(database, { accountId, profileId });
}
