CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX push_tokens_user_id_index ON push_tokens (user_id);
CREATE INDEX push_tokens_session_id_index ON push_tokens (session_id);

-- An alert stays here until it is sent, so it is delivered even if its job is interrupted.
CREATE TABLE pending_alerts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  theft_report_id uuid NOT NULL UNIQUE REFERENCES theft_reports ON DELETE CASCADE,
  -- The UTC day on which the cap moved this alert to the next digest.
  deferred_on date
);

-- Every opted-in user gets the same pushes, so one counter for each UTC day enforces the cap.
CREATE TABLE daily_push_counts (
  day date PRIMARY KEY,
  push_count integer NOT NULL
);

CREATE INDEX users_push_opt_in_index ON users (id) WHERE push_opt_in;
