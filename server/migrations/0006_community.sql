CREATE TABLE threads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  idempotency_key uuid,
  category text NOT NULL CHECK (category IN ('authentication', 'values', 'buying_selling')),
  title text NOT NULL CHECK (char_length(title) BETWEEN 5 AND 120),
  body text NOT NULL CHECK (char_length(body) <= 5000),
  removed boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX threads_time_index ON threads (created_at, id);
CREATE INDEX threads_category_index ON threads (category, created_at, id);
CREATE UNIQUE INDEX threads_author_index ON threads (author_id, idempotency_key);

CREATE TABLE comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  idempotency_key uuid,
  body text NOT NULL CHECK (char_length(body) <= 2000),
  removed boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX comments_thread_index ON comments (thread_id, created_at, id) INCLUDE (author_id, removed);
CREATE UNIQUE INDEX comments_author_index ON comments (author_id, idempotency_key);

CREATE TABLE stories (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  idempotency_key uuid,
  text text NOT NULL CHECK (char_length(text) <= 1000),
  removed boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX stories_idempotency_index ON stories (business_id, idempotency_key);
CREATE INDEX stories_time_index ON stories (created_at, id);
CREATE INDEX stories_business_index ON stories (business_id, created_at, id);

CREATE VIEW listed_stories AS
  SELECT story.*, business.user_id AS author_id
  FROM stories story
  JOIN listed_businesses business ON business.id = story.business_id;

-- Threads, comments and stories in one shape, for reports and their moderation.
CREATE VIEW posts AS
  SELECT 'thread' AS type, id, author_id, title AS thread_title, body AS text, removed, created_at
  FROM threads
  UNION ALL
  SELECT 'comment', id, author_id, (SELECT title FROM threads WHERE id = thread_id), body, removed,
    created_at
  FROM comments
  UNION ALL
  SELECT 'story', story.id, business.user_id, NULL, story.text, story.removed, story.created_at
  FROM stories story
  JOIN businesses business ON business.id = story.business_id;

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_id_index ON blocks (blocked_id);
