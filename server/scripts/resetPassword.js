// Replaces an account's password with a random one, which keeps passwords out of the shell history.
import { loadDatabaseUrl } from "../src/config.js";
import { connectDatabase } from "../src/database/connect.js";
import { runCommand } from "../src/lib/runCommand.js";
import { generateCode } from "../src/lib/secrets.js";
import { getAccountByEmail } from "../src/modules/account/service.js";
import { hashPassword } from "../src/modules/auth/passwords.js";
import { replacePassword } from "../src/modules/auth/passwordService.js";

const PASSWORD_LENGTH = 16;

await runCommand(async () => {
  const [email] = process.argv.slice(2);
  if (!email) throw new Error("Usage: npm run password:reset -- <email>");

  const database = connectDatabase({ databaseUrl: loadDatabaseUrl() });
  const account = await getAccountByEmail(database, email);
  const password = generateCode(PASSWORD_LENGTH);
  const passwordHash = await hashPassword(password);
  await database.runTransaction((transaction) =>
    replacePassword(transaction, { account, passwordHash }),
  );
  await database.close();
  console.log(`New password of ${account.email}: ${password}`);
});
