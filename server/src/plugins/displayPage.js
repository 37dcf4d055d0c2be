import path from "node:path";
import fastifyStatic from "@fastify/static";

const SERVER_DIRECTORY = path.join(import.meta.dirname, "../..");

/** Serves the projector page at /display, with its modules and fonts under /display/. */
export default async function registerDisplayPage(app) {
  await app.register(fastifyStatic, {
    root: path.join(SERVER_DIRECTORY, "public/display"),
    prefix: "/display/",
  });
  await app.register(fastifyStatic, {
    root: path.join(SERVER_DIRECTORY, "assets/fonts"),
    prefix: "/display/fonts/",
    decorateReply: false,
  });
  app.get("/display", (request, reply) => reply.sendFile("index.html"));
}
