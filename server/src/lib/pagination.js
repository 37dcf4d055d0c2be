import { defineArray, defineObject, stringSchema } from "./schemas.js";

// "<sortValue>_<id>" of the last row of the previous page. 13 digits hold a time in milliseconds.
const CURSOR_PATTERN = "^\\d{1,13}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$";

/** The query string of a paginated route, with optional `filters`. */
export function definePageQuery(filters) {
  return defineObject(
    {},
    {
      ...filters,
      cursor: { type: "string", maxLength: 50, pattern: CURSOR_PATTERN },
      limit: { type: "integer", minimum: 1, maximum: 200, default: 30 },
    },
  );
}

export function definePage(itemSchema, properties) {
  return defineObject(
    { items: defineArray(itemSchema), ...properties },
    { nextCursor: stringSchema },
  );
}

function parseCursor(cursor) {
  const [sortValue, id] = cursor.split("_");
  return { sortValue: Number(sortValue), id };
}

/**
 * Resolves with `{ items, nextCursor }`. `findRows({ after, rowLimit })` resolves with the rows that
 * follow `after`; each has an `id` and a `sortValue` (an integer or a Date).
 */
export async function loadPage({ cursor, limit }, findRows) {
  const rows = await findRows({
    after: cursor && parseCursor(cursor),
    rowLimit: limit + 1,
  });
  if (rows.length <= limit) return { items: rows };
  const { sortValue, id } = rows[limit - 1];
  return {
    items: rows.slice(0, limit),
    nextCursor: `${Number(sortValue)}_${id}`,
  };
}
