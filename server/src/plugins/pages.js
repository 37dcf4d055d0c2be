import { readFile } from "node:fs/promises";
import path from "node:path";
import fastifyStatic from "@fastify/static";
import { defineObject, uuidSchema } from "../lib/schemas.js";

const SERVER_DIRECTORY = path.join(import.meta.dirname, "../..");

// The QR images are data URLs.
const CONTENT_SECURITY_POLICY =
  "default-src 'self'; img-src 'self' data:; base-uri 'none'; form-action 'none'";

/** Serves the projector page and the page that opens a shared activity in the student app. */
export default async function registerPages(app) {
  app.addHook("onRequest", async (request, reply) => {
    reply.header("content-security-policy", CONTENT_SECURITY_POLICY);
  });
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

  const publicDirectory = path.join(SERVER_DIRECTORY, "public");
  const activityHtml = await readFile(
    path.join(publicDirectory, "activity.html"),
    "utf8",
  );
  app.get("/activity.css", (request, reply) =>
    reply.sendFile("activity.css", publicDirectory),
  );
  app.get(
    "/activities/:activityId",
    { schema: { params: defineObject({ activityId: uuidSchema }) } },
    ({ params }, reply) =>
      reply
        .type("text/html; charset=utf-8")
        .send(activityHtml.replace("{{activityId}}", params.activityId)),
  );
}
