import camelCase from "lodash-es/camelCase.js";
import memoize from "lodash-es/memoize.js";
import pg from "pg";

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

const getPropertyName = memoize(camelCase);

function mapRows({ fields, rows }) {
  const propertyNames = fields.map((field) => getPropertyName(field.name));
  return rows.map((values) => {
    const row = {};
    propertyNames.forEach((name, index) => {
      row[name] = values[index];
    });
    return row;
  });
}

/** `statement` is SQL text, or `{ name, text }` for a prepared statement. Row keys are camelCase. */
function createQueryMethods(client) {
  function runQuery(statement, values) {
    const options =
      typeof statement === "string" ? { text: statement } : statement;
    return client.query({ ...options, values, rowMode: "array" });
  }

  return {
    queryRows: async (statement, values) =>
      mapRows(await runQuery(statement, values)),
    /** Resolves with the first row, or `undefined`. */
    queryRow: async (statement, values) =>
      mapRows(await runQuery(statement, values))[0],
    /** Resolves with the affected row count. */
    execute: async (statement, values) =>
      (await runQuery(statement, values)).rowCount,
  };
}

/** Returns a pool that logs a dropped connection instead of crashing the process. */
export function createPool({ databaseUrl, log, maxConnections }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: 10_000,
    types,
    // JIT compilation takes longer than the aggregate queries that trigger it.
    options: "-c jit=off",
  });
  const logConnectionError = (error) =>
    log.warn(`PostgreSQL connection failed: ${error.message}`);
  pool.on("error", logConnectionError);
  // The pool's own listener does not cover checked-out clients.
  pool.on("connect", (client) => client.on("error", logConnectionError));
  return pool;
}

export function connectDatabase({ databaseUrl, log = console }) {
  const pool = createPool({ databaseUrl, log, maxConnections: 10 });

  /** Commits when `callback(transaction)` resolves and rolls back when it rejects. */
  async function runTransaction(callback) {
    const client = await pool.connect();
    let rollbackError;
    try {
      await client.query("BEGIN");
      const result = await callback(createQueryMethods(client));
      await client.query("COMMIT");
      return result;
    } catch (error) {
      await client.query("ROLLBACK").catch((cause) => {
        rollbackError = cause;
      });
      throw error;
    } finally {
      // Passing an error makes the pool discard the client.
      client.release(rollbackError);
    }
  }

  return {
    ...createQueryMethods(pool),
    runTransaction,
    close: () => pool.end(),
  };
}
