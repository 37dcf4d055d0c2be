import { defineEnum, defineObject } from "../../lib/schemas.js";
import { checkDatabase } from "./repository.js";

function defineProbe(operationId, summary) {
  return {
    config: { isPublic: true, rateLimit: false },
    schema: {
      operationId,
      summary,
      tags: ["health"],
      response: { 200: defineObject({ status: defineEnum(["ok"]) }) },
    },
  };
}

export default async function registerHealthRoutes(app) {
  app.get(
    "/health",
    defineProbe("getHealth", "Check that the process is running"),
    async () => ({ status: "ok" }),
  );

  app.get(
    "/ready",
    defineProbe("getReadiness", "Check that the database is reachable"),
    async () => {
      await checkDatabase(app.context.database);
      return { status: "ok" };
    },
  );
}
