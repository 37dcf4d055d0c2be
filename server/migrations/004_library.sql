CREATE TABLE questions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('single', 'multiple', 'true_false', 'short_text', 'rating')),
  prompt text NOT NULL,
  -- Empty for short_text and rating; true_false stores its two labels, true first.
  choices text[] NOT NULL DEFAULT '{}',
  -- `correct` and `accepted_answers` are NULL, never empty, when the question has no key.
  correct integer[],
  accepted_answers text[],
  tags text[] NOT NULL DEFAULT '{}',
  -- No foreign key: an imported copy outlives its source.
  source_question_id uuid,
  source_post_id uuid,
  created_at timestamptz NOT NULL,
  -- Orders the bank; the questions of one import share `created_at`.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  UNIQUE (owner_id, source_question_id)
);
CREATE INDEX ON questions (owner_id, sequence_number);

CREATE TABLE activities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  class_id uuid REFERENCES classes ON DELETE SET NULL,
  kind text NOT NULL CHECK (kind IN ('quiz', 'poll')),
  title text NOT NULL,
  seconds_per_question integer NOT NULL DEFAULT 30 CHECK (seconds_per_question BETWEEN 10 AND 600),
  checked_in_only boolean NOT NULL DEFAULT false,
  visibility text NOT NULL DEFAULT 'class' CHECK (visibility IN ('private', 'class', 'public')),
  category text,
  -- Set when an operator removed the activity's post, which cannot be published again.
  is_moderated boolean NOT NULL DEFAULT false,
  -- NULL for a draft. The states `live` and `closed` derive from the activity's runs.
  published_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON activities (owner_id);
CREATE INDEX ON activities (class_id);

CREATE TABLE activity_questions (
  activity_id uuid NOT NULL REFERENCES activities ON DELETE CASCADE,
  question_id uuid NOT NULL REFERENCES questions ON DELETE CASCADE,
  question_index integer NOT NULL,
  PRIMARY KEY (activity_id, question_id)
);
CREATE INDEX ON activity_questions (question_id);

-- Lowercases `value` and removes its combining accents, for substring search.
CREATE FUNCTION fold_text(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN regexp_replace(normalize(lower(value COLLATE "und-x-icu"), NFD), '[\u0300-\u036f]', '', 'g');
