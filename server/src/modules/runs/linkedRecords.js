/**
 * Moves the responses that `accountId` made on one roster row to another, with their self-paced timers.
 * A response stays where it is when the target row already answered that question: deleting it would
 * change a distribution, which in an anonymous poll identifies the answer.
 */
export function moveAccountResponses(
  transaction,
  { accountId, fromStudentId, toStudentId },
) {
  return transaction.execute(
    `WITH moved_responses AS (
       UPDATE responses response SET student_id = $3
       WHERE account_id = $1 AND student_id = $2
         AND NOT EXISTS (SELECT FROM responses WHERE run_question_id = response.run_question_id AND student_id = $3)
       RETURNING run_question_id
     )
     UPDATE question_timers timer SET student_id = $3
     WHERE student_id = $2 AND run_question_id IN (SELECT run_question_id FROM moved_responses)
       AND NOT EXISTS (SELECT FROM question_timers WHERE run_question_id = timer.run_question_id AND student_id = $3)`,
    [accountId, fromStudentId, toStudentId],
  );
}
