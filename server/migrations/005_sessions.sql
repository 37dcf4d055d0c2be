CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  class_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
  activity_id uuid REFERENCES activities ON DELETE SET NULL,
  mode text NOT NULL CHECK (mode IN ('in_class', 'online', 'hybrid')),
  late_after_min integer NOT NULL CHECK (late_after_min >= 0),
  qr_secret bytea NOT NULL,
  started_at timestamptz NOT NULL,
  -- NULL while the session is live.
  ended_at timestamptz,
  reopened_at timestamptz,
  -- Set for a past session that staff recorded afterwards.
  recorded_at timestamptz
);
CREATE INDEX ON sessions (class_id, started_at);
CREATE INDEX ON sessions (activity_id) WHERE activity_id IS NOT NULL;
CREATE UNIQUE INDEX sessions_live_class_key ON sessions (class_id) WHERE ended_at IS NULL;

-- In SQL, so that a statement applies the threshold of the session row that it has locked.
CREATE FUNCTION get_check_in_status(started_at timestamptz, late_after_min integer, checked_in_at timestamptz)
RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE WHEN checked_in_at - started_at > make_interval(mins => late_after_min) THEN 'late' ELSE 'present' END
$$;

CREATE TABLE attendance_records (
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  student_id uuid NOT NULL REFERENCES students ON DELETE CASCADE,
  account_id uuid REFERENCES accounts ON DELETE SET NULL,
  status text NOT NULL CHECK (status IN ('present', 'late', 'absent', 'excused')),
  -- NULL for an automatic absence.
  method text CHECK (method IN ('qr', 'code', 'manual')),
  -- The method of the check-in that a manual mark overrides; clearing the mark restores it.
  overridden_method text CHECK (overridden_method IN ('qr', 'code')),
  checked_in_at timestamptz,
  -- Set when the student checked in while pending; they could not answer questions before this time.
  approved_at timestamptz,
  installation_id text,
  note text,
  PRIMARY KEY (session_id, student_id),
  UNIQUE (account_id, session_id)
);
CREATE INDEX ON attendance_records (student_id);

CREATE TABLE pending_check_ins (
  request_id uuid NOT NULL REFERENCES enrollment_requests ON DELETE CASCADE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  method text NOT NULL CHECK (method IN ('qr', 'code')),
  checked_in_at timestamptz NOT NULL,
  installation_id text,
  PRIMARY KEY (request_id, session_id)
);
CREATE INDEX ON pending_check_ins (session_id);

CREATE TABLE attendance_edits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  student_id uuid NOT NULL REFERENCES students ON DELETE CASCADE,
  author_id uuid REFERENCES accounts ON DELETE SET NULL,
  -- A NULL status means that the student had, or has, no record.
  old_status text,
  new_status text,
  is_cleared boolean NOT NULL DEFAULT false,
  note text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON attendance_edits (session_id, student_id, sequence_number);
CREATE INDEX ON attendance_edits (student_id);
CREATE INDEX ON attendance_edits (author_id);

-- No foreign key: an account deleted during a batch must not fail the batch. Rows are purged within minutes.
CREATE TABLE wrong_code_attempts (
  account_id uuid NOT NULL,
  attempted_at timestamptz NOT NULL
);
CREATE INDEX ON wrong_code_attempts (account_id);
