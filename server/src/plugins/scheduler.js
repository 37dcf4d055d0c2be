import fastifyPlugin from "fastify-plugin";

/** Runs periodic jobs. Every server process runs every job, so a job must be safe to run concurrently. */
function createScheduler(log) {
  const jobsByName = new Map();
  const executionsByName = new Map();
  let timers = [];

  function startExecution({ name, run }) {
    if (executionsByName.has(name)) return;
    const execution = run()
      .catch((error) => log.error({ err: error }, `Job ${name} failed`))
      .finally(() => executionsByName.delete(name));
    executionsByName.set(name, execution);
  }

  return {
    /** @param {{ name: string, intervalMs: number, run: () => Promise<unknown> }} job */
    addJob: (job) => jobsByName.set(job.name, job),
    runJob: (name) => jobsByName.get(name).run(),
    start() {
      const jobs = [...jobsByName.values()];
      jobs.forEach(startExecution);
      timers = jobs.map((job) =>
        setInterval(startExecution, job.intervalMs, job),
      );
    },
    async stop() {
      timers.forEach(clearInterval);
      await Promise.all(executionsByName.values());
    },
  };
}

export default fastifyPlugin(
  async (app) => {
    const scheduler = createScheduler(app.log);
    app.context.scheduler = scheduler;
    app.addHook("preClose", () => scheduler.stop());
  },
  { name: "scheduler" },
);
