CREATE TABLE images (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  idempotency_key uuid,
  kind text NOT NULL,
  watch_id uuid REFERENCES watches ON DELETE CASCADE,
  business_id uuid REFERENCES businesses ON DELETE CASCADE,
  story_id uuid UNIQUE REFERENCES stories ON DELETE CASCADE,
  storage_path text NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  CONSTRAINT image_has_one_parent CHECK (num_nonnulls(watch_id, business_id, story_id) = 1),
  CONSTRAINT image_kind_matches_parent CHECK (
    (kind IN ('receipt', 'papers', 'photo') AND watch_id IS NOT NULL)
    OR (kind IN ('identity', 'business', 'logo') AND business_id IS NOT NULL)
    OR (kind = 'story' AND story_id IS NOT NULL)
  )
);
CREATE UNIQUE INDEX images_owner_index ON images (owner_id, idempotency_key);
CREATE INDEX images_watch_id_index ON images (watch_id) WHERE watch_id IS NOT NULL;
CREATE INDEX images_business_id_index ON images (business_id) WHERE business_id IS NOT NULL;
CREATE UNIQUE INDEX images_logo_index ON images (business_id) WHERE kind = 'logo';

-- Queues the file deletion in the transaction that deletes the row, including cascaded deletes.
CREATE FUNCTION enqueue_image_file_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job(
    'delete_image_files', json_build_object('storagePath', OLD.storage_path)
  );
  RETURN NULL;
END $$;
CREATE TRIGGER enqueue_image_file_deletion AFTER DELETE ON images
  FOR EACH ROW EXECUTE FUNCTION enqueue_image_file_deletion();
