CREATE TABLE displays (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash text COLLATE "C" NOT NULL UNIQUE,
  pairing_code text NOT NULL UNIQUE,
  -- The pairing deadline at first, then NULL until the paired session or run ends.
  expires_at timestamptz,
  -- The remaining columns are NULL until the display is paired.
  class_id uuid REFERENCES classes ON DELETE CASCADE,
  session_id uuid REFERENCES sessions ON DELETE CASCADE,
  run_id uuid REFERENCES runs ON DELETE CASCADE,
  -- Set when an assistant paired the display, so that removing the assistant revokes it.
  assistant_id uuid,
  paired_at timestamptz,
  FOREIGN KEY (class_id, assistant_id) REFERENCES class_assistants (class_id, account_id) ON DELETE CASCADE,
  CHECK (num_nonnulls(session_id, run_id) = num_nonnulls(class_id))
);
CREATE INDEX ON displays (class_id);
CREATE INDEX ON displays (session_id);
CREATE INDEX ON displays (run_id);

-- A trigger covers every way to end a session or run, and reopening a session revalidates no token.
CREATE FUNCTION expire_displays() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE displays SET expires_at = '-infinity' WHERE session_id = NEW.id OR run_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER expire_displays AFTER UPDATE OF ended_at ON sessions
  FOR EACH ROW WHEN (NEW.ended_at IS NOT NULL) EXECUTE FUNCTION expire_displays();
CREATE TRIGGER expire_displays AFTER UPDATE OF ended_at ON runs
  FOR EACH ROW WHEN (NEW.ended_at IS NOT NULL) EXECUTE FUNCTION expire_displays();
