// SQL fragments that every list, screen and export selects, so their figures cannot differ.

/** Aggregates rows of `counted_attendance`. */
export const ATTENDANCE_RATE =
  "get_percent(count(*) FILTER (WHERE is_attended), count(*))";

export const ATTENDANCE_AGGREGATES = `
  count(*) AS record_count,
  count(*) FILTER (WHERE is_attended) AS attended_count,
  ${ATTENDANCE_RATE} AS attendance_rate`;

/** Aggregates rows of `get_run_totals`. */
export const RUN_AGGREGATES = `
  COALESCE(sum(offered_count), 0) AS offered_count,
  COALESCE(sum(answered_count), 0) AS answered_count,
  get_percent(sum(answered_count), sum(offered_count)) AS participation_rate,
  avg(score) AS average_score`;

/** Enrolled students who are present or late in `session`. A join to `students` could be quadratic with stale statistics. */
export const CHECKED_IN_COUNT = `(
  SELECT count(*) FROM attendance_records
  WHERE session_id = session.id AND status IN ('present', 'late')
    AND student_id <> ALL (ARRAY(SELECT id FROM students WHERE class_id = session.class_id AND status = 'removed'))
)`;
