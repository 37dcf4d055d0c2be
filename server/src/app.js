import path from "node:path";
import autoload from "@fastify/autoload";
import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import Fastify, { LogController } from "fastify";
import { getLoggerOptions, logResponse } from "./lib/logger.js";
import authentication from "./plugins/authentication.js";
import database from "./plugins/database.js";
import pages from "./plugins/pages.js";
import errors from "./plugins/errors.js";
import openApi from "./plugins/openApi.js";
import rateLimit from "./plugins/rateLimit.js";
import realtime from "./plugins/realtime.js";
import scheduler from "./plugins/scheduler.js";
import validation from "./plugins/validation.js";

const MAX_BODY_BYTES = 2 * 1024 * 1024;

/** Loads every `routes.js` and `*Routes.js` file of `modules/` behind authentication. */
async function registerApi(api) {
  await api.register(authentication);
  await api.register(rateLimit);
  await api.register(realtime);
  await api.register(autoload, {
    dir: path.join(import.meta.dirname, "modules"),
    dirNameRoutePrefix: false,
    matchFilter: /routes\.js$/i,
  });
}

/**
 * Builds the server without listening. Services receive `app.context`, which holds these
 * arguments, `log`, and the `database`, `scheduler` and `realtime` that the plugins add.
 */
export async function buildApp({ config, clock, mailer, receiptVerifier }) {
  const app = Fastify({
    logger: getLoggerOptions(config.LOG_LEVEL),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: config.TRUST_PROXY,
  });
  app.decorate("context", {
    config,
    clock,
    mailer,
    receiptVerifier,
    log: app.log,
  });
  app.addHook("onResponse", logResponse);

  await app.register(errors);
  await app.register(validation);
  // The plugin rebuilds this header per request, and JSON needs none; /display and /docs set their own.
  await app.register(helmet, { contentSecurityPolicy: false });
  // Any origin is safe because credentials are bearer tokens, never cookies.
  await app.register(cors, {
    methods: ["GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"],
    maxAge: 7200,
  });
  await app.register(database);
  await app.register(scheduler);
  await app.register(openApi);
  await app.register(pages);
  await app.register(registerApi, { prefix: "/api/v1" });
  return app;
}
