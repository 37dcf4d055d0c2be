CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Lowercased by the application.
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  display_name text NOT NULL,
  institution text,
  bio text,
  plan text NOT NULL DEFAULT 'free' CHECK (plan IN ('free', 'instructor', 'associate', 'professor')),
  -- NULL means that the plan does not expire.
  plan_expires_at timestamptz,
  -- The store subscription that set `plan`; NULL when an operator set it.
  subscription_id text,
  created_at timestamptz NOT NULL
);

CREATE TABLE auth_tokens (
  token_hash text COLLATE "C" PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON auth_tokens (account_id);
CREATE INDEX ON auth_tokens (expires_at);

CREATE TABLE password_reset_codes (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Binds each store subscription to the first account that submitted its receipt.
CREATE TABLE subscriptions (
  id text PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE
);
CREATE INDEX ON subscriptions (account_id);
