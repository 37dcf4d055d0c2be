import closeWithGrace from "close-with-grace";

const SHUTDOWN_TIMEOUT_MS = 20_000;
// The largest class connects at once; Node's default backlog is 511.
const CONNECTION_BACKLOG = 4096;

/** Listens, starts the periodic jobs, and drains the requests in flight on SIGINT or SIGTERM. */
export async function startServer(app) {
  const { config, scheduler } = app.context;

  closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger: app.log },
    async ({ err }) => {
      if (err) app.log.fatal({ err }, "Shutting down after an uncaught error");
      await app.close();
    },
  );

  await app.listen({
    host: config.HOST,
    port: config.PORT,
    backlog: CONNECTION_BACKLOG,
  });
  scheduler.start();
}
