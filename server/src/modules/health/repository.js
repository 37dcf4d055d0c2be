/** Rejects when the database is unreachable. */
export async function checkDatabase(database) {
  await database.execute("SELECT 1");
}
