CREATE TABLE classes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  name text NOT NULL,
  term text,
  join_code text NOT NULL UNIQUE,
  default_mode text NOT NULL DEFAULT 'in_class' CHECK (default_mode IN ('in_class', 'online', 'hybrid')),
  time_zone text NOT NULL,
  external_id_type text NOT NULL DEFAULT 'institution'
    CHECK (external_id_type IN ('institution', 'email', 'canvas')),
  archived boolean NOT NULL DEFAULT false,
  -- Set while the class is restorable from cloud backup.
  deleted_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON classes (owner_id);
CREATE INDEX ON classes (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE class_assistants (
  class_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (class_id, account_id)
);
CREATE INDEX ON class_assistants (account_id);

CREATE TABLE assistant_invites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  class_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
  code text NOT NULL UNIQUE,
  -- A redeemed invite is kept until it expires, so that a retried request succeeds.
  redeemed_by uuid REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON assistant_invites (class_id);

CREATE TABLE students (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  class_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
  external_id text COLLATE "und-x-icu" NOT NULL,
  -- Per student, because one roster can mix Canvas user IDs with IDs that students typed.
  has_canvas_id boolean NOT NULL DEFAULT false,
  name text COLLATE "und-x-icu" NOT NULL,
  email text,
  username text,
  status text NOT NULL DEFAULT 'enrolled' CHECK (status IN ('enrolled', 'removed')),
  time_multiplier real NOT NULL DEFAULT 1 CHECK (time_multiplier IN (1, 1.5, 2)),
  account_id uuid REFERENCES accounts ON DELETE SET NULL,
  linked_at timestamptz,
  enrolled_at timestamptz NOT NULL,
  -- The start and end of the latest removal.
  removed_at timestamptz,
  restored_at timestamptz,
  UNIQUE (account_id, class_id)
);
CREATE INDEX ON students (email, class_id) WHERE email IS NOT NULL;
CREATE UNIQUE INDEX students_external_id_key ON students (class_id, lower(external_id));

CREATE TABLE enrollment_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  class_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  external_id text,
  created_at timestamptz NOT NULL,
  UNIQUE (account_id, class_id)
);
CREATE INDEX ON enrollment_requests (class_id);
