// Sets an account's plan without a receipt. The plan lasts through the optional date (UTC), or indefinitely.
import { loadDatabaseUrl } from "../src/config.js";
import { connectDatabase } from "../src/database/connect.js";
import { formats } from "../src/lib/formats.js";
import { runCommand } from "../src/lib/runCommand.js";
import { updatePlan } from "../src/modules/account/repository.js";
import { getAccountByEmail } from "../src/modules/account/service.js";
import { PLAN_IDS } from "../src/modules/plans/plans.js";

const USAGE = `Usage: npm run plan:set -- <email> <${PLAN_IDS.join("|")}> [YYYY-MM-DD]`;

await runCommand(async () => {
  const [email, plan, lastDate] = process.argv.slice(2);
  const isDateValid = lastDate === undefined || formats.date(lastDate);
  if (!PLAN_IDS.includes(plan) || !isDateValid) throw new Error(USAGE);

  const database = connectDatabase({ databaseUrl: loadDatabaseUrl() });
  const account = await getAccountByEmail(database, email);
  await updatePlan(database, {
    accountId: account.id,
    plan,
    expiresAt: lastDate ? new Date(`${lastDate}T23:59:59.999Z`) : null,
    subscriptionId: null,
  });
  await database.close();
  console.log(
    `${account.email} has plan "${plan}" ${lastDate ? `through ${lastDate}` : "with no expiry"}.`,
  );
});
