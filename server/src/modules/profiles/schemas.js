import { definePage, definePageQuery } from "../../lib/pagination.js";
import {
  booleanSchema,
  countSchema,
  defineList,
  defineNullable,
  defineObject,
  noContentSchema,
  stringSchema,
  uuidSchema,
} from "../../lib/schemas.js";

const tags = ["profiles"];

const params = defineObject({ profileId: uuidSchema });

const summaryProperties = {
  id: uuidSchema,
  displayName: stringSchema,
  institution: defineNullable(stringSchema),
};
const summarySchema = defineObject(summaryProperties);

export const getProfile = {
  operationId: "getProfile",
  summary:
    "Get the profile of the caller, or of an account that has posted or commented",
  tags,
  params,
  response: {
    200: defineObject({
      ...summaryProperties,
      bio: defineNullable(stringSchema),
      isPublic: booleanSchema,
      postCount: countSchema,
      followerCount: countSchema,
      followingCount: countSchema,
      isFollowed: booleanSchema,
    }),
  },
};

export const listFollowers = {
  operationId: "listFollowers",
  summary: "List the visible profiles that follow a profile",
  tags,
  params,
  querystring: definePageQuery(),
  response: { 200: definePage(summarySchema) },
};

export const listFollowing = {
  ...listFollowers,
  operationId: "listFollowing",
  summary: "List the visible profiles that a profile follows",
};

export const listBlockedProfiles = {
  operationId: "listBlockedProfiles",
  summary: "List the profiles that the caller blocked",
  tags,
  response: { 200: defineList(summarySchema) },
};

function defineRelationWrite(operationId, summary) {
  return {
    operationId,
    summary,
    tags,
    params,
    response: { 204: noContentSchema },
  };
}

export const followProfile = defineRelationWrite(
  "followProfile",
  "Follow a profile",
);
export const unfollowProfile = defineRelationWrite(
  "unfollowProfile",
  "Stop following a profile",
);
export const blockProfile = defineRelationWrite(
  "blockProfile",
  "Hide the caller and a profile from each other, and remove their follows",
);
export const unblockProfile = defineRelationWrite(
  "unblockProfile",
  "Remove the caller's block",
);
