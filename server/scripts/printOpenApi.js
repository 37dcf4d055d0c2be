import { buildApp } from "../src/app.js";
import { systemClock } from "../src/lib/time.js";

const app = await buildApp({
  config: { LOG_LEVEL: "silent" },
  clock: systemClock,
});
await app.ready();
console.log(JSON.stringify(app.swagger(), null, 2));
await app.close();
