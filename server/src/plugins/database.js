import fastifyPlugin from "fastify-plugin";
import { connectDatabase } from "../database/connect.js";

export default fastifyPlugin(
  async (app) => {
    const database = connectDatabase({
      databaseUrl: app.context.config.DATABASE_URL,
      log: app.log,
    });
    app.context.database = database;
    app.addHook("onClose", () => database.close());
  },
  { name: "database" },
);
