import groupBy from "lodash-es/groupBy.js";

// A target is a live session of an active class, with one account's roster row or enrollment request in that class.
// LIMIT keeps each LATERAL subquery an index lookup per request, whatever the table statistics say.

/** Resolves with one target per `{ sessionId, accountId }`, or `undefined` where the session takes no check-ins. */
export async function findSessionTargets(database, lookups) {
  const targets = await database.queryRows(
    {
      name: "findSessionTargets",
      text: `WITH live_session AS MATERIALIZED (
       SELECT session.id AS session_id, session.class_id, session.qr_secret, class.name AS class_name
       FROM sessions session
       JOIN classes class ON class.id = session.class_id
       WHERE session.id IN (SELECT unnest($1::uuid[]))
         AND session.ended_at IS NULL AND NOT class.archived AND class.deleted_at IS NULL
     )
     SELECT live_session.*, student.id AS student_id, student.name AS student_name,
            CASE WHEN student.id IS NULL THEN
              (SELECT id FROM enrollment_requests WHERE account_id = lookup.account_id AND class_id = live_session.class_id)
            END AS request_id
     FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS lookup (session_id, account_id, position)
     LEFT JOIN live_session USING (session_id)
     LEFT JOIN LATERAL (
       SELECT id, name FROM students
       WHERE account_id = lookup.account_id AND class_id = live_session.class_id AND status = 'enrolled'
       LIMIT 1
     ) student ON true
     ORDER BY lookup.position`,
    },
    [
      lookups.map((lookup) => lookup.sessionId),
      lookups.map((lookup) => lookup.accountId),
    ],
  );
  return targets.map((target) => (target.sessionId ? target : undefined));
}

/** Resolves with one array of targets per account: the live sessions of the classes that it has joined or asked to join. */
export async function findAccountTargets(database, accountIds) {
  const targets = await database.queryRows(
    {
      name: "findAccountTargets",
      text: `SELECT membership.*, live_session.*
     FROM (
       SELECT account_id, class_id, id AS student_id, name AS student_name, NULL::uuid AS request_id
       FROM students WHERE account_id = ANY($1) AND status = 'enrolled'
       UNION ALL
       SELECT account_id, class_id, NULL, NULL, id FROM enrollment_requests WHERE account_id = ANY($1)
     ) membership
     CROSS JOIN LATERAL (
       SELECT session.id AS session_id, session.mode, session.qr_secret, class.name AS class_name
       FROM sessions session
       JOIN classes class ON class.id = session.class_id
       WHERE session.class_id = membership.class_id
         AND session.ended_at IS NULL AND NOT class.archived AND class.deleted_at IS NULL
       LIMIT 1
     ) live_session
     ORDER BY membership.student_id IS NULL`,
    },
    [accountIds],
  );
  const targetsByAccountId = groupBy(targets, "accountId");
  return accountIds.map((accountId) => targetsByAccountId[accountId] ?? []);
}
