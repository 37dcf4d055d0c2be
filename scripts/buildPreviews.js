// Exports the browser previews that Playwright opens. Arguments select apps; the default is both.
import { runExpo } from "./expoCli.js";

const appNames =
  process.argv.length > 2 ? process.argv.slice(2) : ["instructor", "student"];

for (const appName of appNames) {
  await runExpo(`dev/${appName}`, [
    "export",
    "--platform",
    "web",
    "--no-minify",
  ]);
  console.log(`Built dev/${appName}/dist`);
}
