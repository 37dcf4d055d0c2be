import { runCommand } from "../../src/lib/runCommand.js";
import { queryCluster } from "./databases.js";

await runCommand(() => queryCluster("SELECT 1"));
