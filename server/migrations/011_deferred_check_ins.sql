-- A valid check-in whose roster row already held another account's check-in to the session.
-- It becomes an attendance record when a link change gives its account a row without one.
CREATE TABLE deferred_check_ins (
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  method text NOT NULL CHECK (method IN ('qr', 'code')),
  checked_in_at timestamptz NOT NULL,
  approved_at timestamptz,
  installation_id text,
  PRIMARY KEY (session_id, account_id)
);
CREATE INDEX ON deferred_check_ins (account_id);
