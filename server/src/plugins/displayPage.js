import path from "node:path";
import fastifyStatic from "@fastify/static";

const SERVER_DIRECTORY = path.join(import.meta.dirname, "../..");

// The QR images are data URLs.
const CONTENT_SECURITY_POLICY =
  "default-src 'self'; img-src 'self' data:; base-uri 'none'; form-action 'none'";

/** Serves the projector page at /display, with its modules and fonts under /display/. */
export default async function registerDisplayPage(app) {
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
}
