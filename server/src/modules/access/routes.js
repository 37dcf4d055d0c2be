import { authorizeClass } from "./service.js";

export default async function registerClassSubscription(app) {
  const { database, realtime } = app.context;

  realtime.defineSubscription("class", ({ accountId, resourceId }) =>
    authorizeClass(database, {
      accountId,
      classId: resourceId,
      permission: "subscribe",
    }),
  );
}
