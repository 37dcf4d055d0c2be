CREATE TABLE runs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  class_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
  -- NULL for a quick poll, and after the activity is deleted.
  activity_id uuid REFERENCES activities ON DELETE SET NULL,
  session_id uuid REFERENCES sessions ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('quiz', 'poll')),
  title text NOT NULL,
  seconds_per_question integer NOT NULL,
  checked_in_only boolean NOT NULL DEFAULT false,
  anonymous boolean NOT NULL DEFAULT false,
  started_at timestamptz NOT NULL,
  -- Set for a self-paced run, NULL for a live run.
  closes_at timestamptz,
  ended_at timestamptz,
  -- The question of a live run that was opened last.
  current_question_index integer,
  -- Incremented for every event of the run, so that a client can detect a missed one.
  state_version integer NOT NULL DEFAULT 0,
  CHECK (session_id IS NOT NULL OR NOT checked_in_only),
  CHECK (kind = 'poll' OR NOT anonymous)
);
CREATE INDEX ON runs (class_id, started_at);
CREATE INDEX ON runs (activity_id);
CREATE INDEX ON runs (session_id);
CREATE INDEX ON runs (ended_at);
CREATE UNIQUE INDEX runs_live_class_key ON runs (class_id) WHERE ended_at IS NULL AND closes_at IS NULL;

-- A snapshot of a question at launch; one row per round.
CREATE TABLE run_questions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  run_id uuid NOT NULL REFERENCES runs ON DELETE CASCADE,
  question_id uuid REFERENCES questions ON DELETE SET NULL,
  question_index integer NOT NULL,
  round_number integer NOT NULL DEFAULT 1,
  type text NOT NULL,
  prompt text NOT NULL,
  choices text[] NOT NULL DEFAULT '{}',
  -- Both key columns are NULL for an unscored question, which includes every question of a poll.
  correct integer[],
  accepted_answers text[],
  voided boolean NOT NULL DEFAULT false,
  -- A self-paced run opens all of its questions at launch and closes them when it ends.
  opened_at timestamptz,
  -- The deadline without extra time.
  closes_at timestamptz,
  -- Never after `closes_at`, even when extra time kept the question open.
  closed_at timestamptz,
  revealed_at timestamptz,
  UNIQUE (run_id, question_index, round_number)
);
CREATE INDEX ON run_questions (question_id);

-- A student's own timer for a question of a self-paced run.
CREATE TABLE question_timers (
  run_question_id uuid NOT NULL REFERENCES run_questions ON DELETE CASCADE,
  student_id uuid NOT NULL REFERENCES students ON DELETE CASCADE,
  account_id uuid REFERENCES accounts ON DELETE SET NULL,
  started_at timestamptz NOT NULL,
  PRIMARY KEY (run_question_id, student_id)
);
CREATE INDEX ON question_timers (account_id);
CREATE INDEX ON question_timers (student_id);

CREATE TABLE responses (
  run_question_id uuid NOT NULL REFERENCES run_questions ON DELETE CASCADE,
  student_id uuid NOT NULL REFERENCES students ON DELETE CASCADE,
  account_id uuid REFERENCES accounts ON DELETE SET NULL,
  -- { choiceIndexes } in ascending order, { text } or { rating }.
  answer jsonb NOT NULL,
  -- Equal for equivalent answers, so that SQL can group by it.
  normalized_answer text NOT NULL,
  -- NULL for an unscored question.
  is_correct boolean,
  submitted_at timestamptz NOT NULL,
  PRIMARY KEY (run_question_id, student_id),
  UNIQUE (account_id, run_question_id)
);
CREATE INDEX ON responses (student_id);

CREATE TABLE run_excusals (
  run_id uuid NOT NULL REFERENCES runs ON DELETE CASCADE,
  student_id uuid NOT NULL REFERENCES students ON DELETE CASCADE,
  PRIMARY KEY (run_id, student_id)
);
CREATE INDEX ON run_excusals (student_id);

-- The cascade through `students` visits responses in random order; through `runs` it follows their storage order.
CREATE FUNCTION delete_class_runs() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM runs WHERE class_id = OLD.id;
  RETURN OLD;
END $$;
CREATE TRIGGER delete_class_runs BEFORE DELETE ON classes
  FOR EACH ROW EXECUTE FUNCTION delete_class_runs();
