import { createAdapter } from "@socket.io/postgres-adapter";
import { createPool } from "../database/connect.js";

/**
 * Returns the Socket.IO adapter that relays events between server processes.
 * The adapter does not release its LISTEN client when that connection drops or is still
 * opening at shutdown, so this module tracks and releases the client.
 */
export function connectAdapter({ databaseUrl, log }) {
  // One connection listens and one publishes, which keeps events in order.
  const pool = createPool({ databaseUrl, log, maxConnections: 2 });
  let listenerClient = null;

  function releaseListenerClient() {
    listenerClient?.release(true);
  }

  pool.on("release", (_error, client) => {
    if (client === listenerClient) listenerClient = null;
  });

  async function acquireListenerClient() {
    // A rejection makes the adapter retry, so after shutdown the promise stays pending.
    if (pool.ending) return new Promise(() => {});
    const client = await pool.connect();
    listenerClient = client;
    client.once("error", releaseListenerClient);
    if (pool.ending) releaseListenerClient();
    return client;
  }

  return {
    adapter: createAdapter(
      {
        connect: acquireListenerClient,
        query: (text, values) => pool.query(text, values),
      },
      {
        errorHandler: (error) =>
          log.warn(`Socket.IO adapter failed: ${error.message}`),
      },
    ),
    close() {
      releaseListenerClient();
      return pool.end();
    },
  };
}
