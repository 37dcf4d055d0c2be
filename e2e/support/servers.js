import path from "node:path";
import fastifyStatic from "@fastify/static";
import Fastify from "fastify";
import { buildDevApp } from "../../dev/server/buildDevApp.js";
import { createTemporaryDatabase } from "../../server/test/support/databases.js";

const LOOPBACK = { host: "127.0.0.1", port: 0 };

/** Returns a running clock that a test can move. */
function createOffsetClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceSeconds(seconds) {
      offsetMs += seconds * 1000;
    },
    reset() {
      offsetMs = 0;
    },
  };
}

/** Starts the real server on a new database. Sent mail is collected in `app.context.mailer.messages`. */
export async function startApiServer() {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const messages = [];
  const app = await buildDevApp(
    { DATABASE_URL: databaseUrl, LOG_LEVEL: "error" },
    {
      clock: createOffsetClock(),
      mailer: { messages, sendMail: async (message) => messages.push(message) },
    },
  );
  await app.listen(LOOPBACK);
  app.context.scheduler.start();

  async function stop() {
    await app.close();
    await dropDatabase();
  }

  return { app, stop };
}

/** Serves the exported browser preview of `appName`. */
export async function startPreviewServer(appName) {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, {
    root: path.join(import.meta.dirname, "../../dev", appName, "dist"),
  });
  server.setNotFoundHandler((request, reply) => reply.sendFile("index.html"));
  await server.listen(LOOPBACK);
  return server;
}
