-- A snapshot of a public activity. It holds no class or student data.
CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  activity_id uuid NOT NULL UNIQUE REFERENCES activities ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  kind text NOT NULL,
  title text NOT NULL,
  category text NOT NULL,
  seconds_per_question integer NOT NULL,
  -- Triggers maintain both counts, so cascading deletes keep them exact.
  like_count integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
  comment_count integer NOT NULL DEFAULT 0 CHECK (comment_count >= 0),
  -- Timestamps that appear in cursors have the precision of a JavaScript Date.
  published_at timestamptz(3) NOT NULL,
  -- [{ id, type, prompt, choices, correct, acceptedAnswers, tags }]
  questions jsonb NOT NULL,
  question_count integer GENERATED ALWAYS AS (jsonb_array_length(questions)) STORED,
  search_vector tsvector GENERATED ALWAYS AS (
    strip(
      to_tsvector('english', title)
      || to_tsvector('english', jsonb_path_query_array(questions, '$[*].prompt'))
      || to_tsvector('english', jsonb_path_query_array(questions, '$[*].tags[*]'))
    )
  ) STORED
);
CREATE INDEX ON posts (published_at, id);
CREATE INDEX ON posts (like_count, id);
CREATE INDEX ON posts (category, published_at, id);
CREATE INDEX ON posts (category, like_count, id);
CREATE INDEX ON posts (author_id, published_at, id);
CREATE INDEX ON posts USING gin (search_vector);

CREATE TABLE post_likes (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  PRIMARY KEY (post_id, account_id)
);
CREATE INDEX ON post_likes (account_id);

CREATE TABLE post_comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  -- NULL after the author's account is deleted.
  author_id uuid REFERENCES accounts ON DELETE SET NULL,
  body text NOT NULL,
  -- A deleted comment keeps its row, without a body, so that a retried create cannot restore it.
  deleted boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON post_comments (post_id, created_at, id);
CREATE INDEX ON post_comments (author_id);

CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  followee_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
);
CREATE INDEX ON follows (followee_id, created_at);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

CREATE TABLE content_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid REFERENCES accounts ON DELETE SET NULL,
  post_id uuid REFERENCES posts ON DELETE CASCADE,
  comment_id uuid REFERENCES post_comments ON DELETE CASCADE,
  reason text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (post_id, reporter_id),
  UNIQUE (comment_id, reporter_id),
  CHECK (num_nonnulls(post_id, comment_id) = 1)
);
CREATE INDEX ON content_reports (reporter_id);

-- A block hides each of the two accounts from the other.
CREATE VIEW hidden_accounts (viewer_id, account_id) AS
  SELECT blocker_id, blocked_id FROM blocks
  UNION ALL
  SELECT blocked_id, blocker_id FROM blocks;

-- The only account columns that community routes read.
CREATE VIEW profiles AS
  SELECT id, display_name, institution, bio,
         EXISTS (SELECT FROM posts WHERE author_id = accounts.id)
           OR EXISTS (SELECT FROM post_comments WHERE author_id = accounts.id AND NOT deleted) AS is_public
  FROM accounts;

CREATE FUNCTION update_like_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    UPDATE posts SET like_count = like_count + 1 WHERE id = NEW.post_id;
  ELSE
    UPDATE posts SET like_count = like_count - 1 WHERE id = OLD.post_id;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER update_like_count AFTER INSERT OR DELETE ON post_likes
  FOR EACH ROW EXECUTE FUNCTION update_like_count();

-- A comment row is removed only together with its post, so DELETE needs no trigger.
CREATE FUNCTION update_comment_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts SET comment_count = comment_count + CASE WHEN NEW.deleted THEN -1 ELSE 1 END
  WHERE id = NEW.post_id;
  RETURN NULL;
END $$;
CREATE TRIGGER count_inserted_comment AFTER INSERT ON post_comments
  FOR EACH ROW WHEN (NOT NEW.deleted) EXECUTE FUNCTION update_comment_count();
CREATE TRIGGER count_deleted_comment AFTER UPDATE OF deleted ON post_comments
  FOR EACH ROW WHEN (OLD.deleted <> NEW.deleted) EXECUTE FUNCTION update_comment_count();

-- Cascades visit posts in arbitrary order. Locking them by ID first keeps two concurrent
-- account deletions from deadlocking on the posts that they share.
CREATE FUNCTION lock_account_posts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM posts
  WHERE id IN (
    SELECT id FROM posts WHERE author_id = OLD.id
    UNION SELECT post_id FROM post_likes WHERE account_id = OLD.id
    UNION SELECT post_id FROM post_comments WHERE author_id = OLD.id
  )
  ORDER BY id
  FOR NO KEY UPDATE;
  RETURN OLD;
END $$;
CREATE TRIGGER lock_account_posts BEFORE DELETE ON accounts
  FOR EACH ROW EXECUTE FUNCTION lock_account_posts();
