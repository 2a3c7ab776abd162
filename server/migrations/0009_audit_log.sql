CREATE TABLE audit_log (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  moderator_id uuid REFERENCES users ON DELETE SET NULL,
  action text NOT NULL,
  target_id uuid NOT NULL,
  reason text,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX audit_log_moderator_id_index ON audit_log (moderator_id);
CREATE INDEX audit_log_target_id_index ON audit_log (target_id);
