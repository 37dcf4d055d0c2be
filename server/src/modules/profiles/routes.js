import * as schemas from "./schemas.js";
import * as service from "./service.js";

export default async function registerProfileRoutes(app) {
  const { context } = app;

  function createListHandler(relation) {
    return ({ accountId, params, query }) =>
      service.listRelatedProfiles(context, {
        ...query,
        ...params,
        accountId,
        relation,
      });
  }

  function createWriteHandler(writeRelation) {
    return async ({ accountId, params }, reply) => {
      await writeRelation(context, { ...params, accountId });
      return reply.code(204).send();
    };
  }

  app.get(
    "/community/profiles/:profileId",
    { schema: schemas.getProfile },
    ({ accountId, params }) =>
      service.getProfile(context, { ...params, accountId }),
  );

  app.get(
    "/community/profiles/:profileId/followers",
    { schema: schemas.listFollowers },
    createListHandler("followers"),
  );

  app.get(
    "/community/profiles/:profileId/following",
    { schema: schemas.listFollowing },
    createListHandler("following"),
  );

  app.put(
    "/community/follows/:profileId",
    { schema: schemas.followProfile },
    createWriteHandler(service.followProfile),
  );

  app.delete(
    "/community/follows/:profileId",
    { schema: schemas.unfollowProfile },
    createWriteHandler(service.unfollowProfile),
  );

  app.get(
    "/community/blocks",
    { schema: schemas.listBlockedProfiles },
    ({ accountId }) => service.listBlockedProfiles(context, { accountId }),
  );

  app.put(
    "/community/blocks/:profileId",
    { schema: schemas.blockProfile },
    createWriteHandler(service.blockProfile),
  );

  app.delete(
    "/community/blocks/:profileId",
    { schema: schemas.unblockProfile },
    createWriteHandler(service.unblockProfile),
  );
}
