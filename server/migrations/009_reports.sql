CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The staff member who exported the report, not necessarily the owner of the class.
  owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  class_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
  -- NULL for a class report. A session report outlives its session.
  session_started_at timestamptz,
  range_from date,
  range_to date,
  file_key uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  content bytea NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON reports (owner_id);
CREATE INDEX ON reports (class_id);
