// Exports the browser previews that Playwright opens. Arguments select apps; the default is both.
import { runExpo } from "./expoCli.js";

const appNames =
  process.argv.length > 2 ? process.argv.slice(2) : ["instructor", "student"];

async function buildPreview(appName) {
  await runExpo(`dev/${appName}`, [
    "export",
    "--platform=web",
    "--no-minify",
    // The apps build in parallel, and each further worker would load Babel again.
    "--max-workers=1",
  ]);
  console.log(`Built dev/${appName}/dist`);
}

await Promise.all(appNames.map(buildPreview));
