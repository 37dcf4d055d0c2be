import { HIDDEN_ACCOUNT_IDS, POST_SUMMARY_COLUMNS } from "./postRepository.js";

const SORTS = {
  newest: {
    column: "published_at",
    type: "timestamptz",
    parseValue: (timeMs) => new Date(timeMs),
  },
  most_liked: { column: "like_count", type: "bigint", parseValue: Number },
};

export const FEED_SORTS = Object.keys(SORTS);

// How many posts a search reads in feed order before it uses the GIN index.
const SEARCH_SCAN_LIMIT = 2000;

/** Resolves with a tsquery that requires every word, the last one as a prefix, or `null` when all are stop words. */
async function buildSearchQuery(database, search) {
  const { terms } = await database.queryRow(
    "SELECT plainto_tsquery('english', $1)::text AS terms",
    [search],
  );
  return terms === "" ? null : `${terms}:*`;
}

/** `selectCandidates({ condition, order })` returns the SQL of the rows that the page is taken from. */
function queryFeed(database, feed, selectCandidates) {
  const {
    viewerId,
    category,
    authorId,
    isFollowing,
    sort,
    after,
    rowLimit,
    searchQuery,
  } = feed;
  const { column, type, parseValue } = SORTS[sort];
  const order = `ORDER BY ${column} DESC, id DESC`;
  const condition = `
    author_id NOT IN ${HIDDEN_ACCOUNT_IDS}
    AND ($2::text IS NULL OR category = $2)
    AND ($3::uuid IS NULL OR author_id = $3)
    AND ($4::uuid IS NULL OR (${column}, id) < ($5::${type}, $4))
    ${isFollowing ? "AND author_id IN (SELECT followee_id FROM follows WHERE follower_id = $1)" : ""}`;

  return database.queryRows(
    `SELECT ${POST_SUMMARY_COLUMNS}, post.${column} AS sort_value
     FROM (${selectCandidates({ condition, order })} ${order} LIMIT $6) page
     JOIN posts post USING (id)
     JOIN profiles author ON author.id = post.author_id
     ${order}`,
    [
      viewerId,
      category,
      authorId,
      after?.id,
      after && parseValue(after.sortValue),
      rowLimit,
      ...(searchQuery ? [searchQuery] : []),
    ],
  );
}

export function findPosts(database, feed) {
  return queryFeed(
    database,
    feed,
    ({ condition }) => `SELECT id FROM posts WHERE ${condition}`,
  );
}

/**
 * The planner cannot estimate prefixes or correlated words, and a wrong estimate reads the whole table
 * in feed order. So a bounded scan answers frequent terms, and the GIN index answers all others.
 */
export async function searchPosts(database, { search, ...filters }) {
  const feed = {
    ...filters,
    searchQuery: await buildSearchQuery(database, search),
  };
  if (feed.searchQuery === null) return [];

  const scannedPosts = await queryFeed(
    database,
    feed,
    ({ condition, order }) =>
      `SELECT id
     FROM (SELECT * FROM posts WHERE ${condition} ${order} LIMIT ${SEARCH_SCAN_LIMIT}) leading_posts
     WHERE search_vector @@ $7::tsquery`,
  );
  if (scannedPosts.length === feed.rowLimit) return scannedPosts;

  return queryFeed(
    database,
    feed,
    ({ condition }) =>
      `WITH matches AS MATERIALIZED (
       SELECT id, published_at, like_count FROM posts
       WHERE ${condition} AND search_vector @@ (SELECT $7::tsquery)
     )
     SELECT id FROM matches`,
  );
}
