CREATE TABLE content_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_type text NOT NULL CHECK (target_type IN ('thread', 'comment', 'story', 'account')),
  target_id uuid NOT NULL,
  -- The author of the post, or the reported account itself.
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL CHECK (reason IN ('spam', 'abuse', 'fraud', 'other')),
  note text,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'actioned', 'dismissed')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- These foreign keys delete a report with its post.
  thread_id uuid GENERATED ALWAYS AS (CASE WHEN target_type = 'thread' THEN target_id END) STORED
    REFERENCES threads ON DELETE CASCADE,
  comment_id uuid GENERATED ALWAYS AS (CASE WHEN target_type = 'comment' THEN target_id END) STORED
    REFERENCES comments ON DELETE CASCADE,
  story_id uuid GENERATED ALWAYS AS (CASE WHEN target_type = 'story' THEN target_id END) STORED
    REFERENCES stories ON DELETE CASCADE,
  UNIQUE (target_id, reporter_id)
);
CREATE INDEX content_reports_reporter_id_index ON content_reports (reporter_id);
CREATE INDEX content_reports_author_id_index ON content_reports (author_id);
CREATE INDEX content_reports_thread_id_index ON content_reports (thread_id);
CREATE INDEX content_reports_comment_id_index ON content_reports (comment_id);
CREATE INDEX content_reports_story_id_index ON content_reports (story_id);

-- One row for each target with an open report. It is the moderation queue, and lists read is_hidden
-- from it. The trigger below is its only writer.
CREATE TABLE reported_targets (
  target_id uuid PRIMARY KEY,
  target_type text NOT NULL,
  author_id uuid NOT NULL,
  open_report_count integer NOT NULL,
  is_hidden boolean GENERATED ALWAYS AS (open_report_count >= 3) STORED,
  first_reported_at timestamptz(3) NOT NULL
);
CREATE INDEX reported_targets_hidden_index ON reported_targets (target_id) WHERE is_hidden;
CREATE INDEX reported_targets_queue_index
  ON reported_targets ((NOT is_hidden), first_reported_at, target_id);

CREATE FUNCTION update_reported_target() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.status = 'open' THEN
    INSERT INTO reported_targets AS target
      (target_id, target_type, author_id, open_report_count, first_reported_at)
    VALUES (NEW.target_id, NEW.target_type, NEW.author_id, 1, NEW.created_at)
    ON CONFLICT (target_id) DO UPDATE SET open_report_count = target.open_report_count + 1;
  END IF;
  IF OLD.status = 'open' THEN
    UPDATE reported_targets SET open_report_count = open_report_count - 1
    WHERE target_id = OLD.target_id;
    DELETE FROM reported_targets WHERE target_id = OLD.target_id AND open_report_count = 0;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER update_reported_target AFTER INSERT OR DELETE OR UPDATE OF status ON content_reports
  FOR EACH ROW EXECUTE FUNCTION update_reported_target();
