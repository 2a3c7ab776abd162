CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX push_tokens_user_id_index ON push_tokens (user_id);
CREATE INDEX push_tokens_session_id_index ON push_tokens (session_id);
