CREATE TABLE watches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Not a foreign key: a brand outside the catalog is stored under its own key.
  brand_key text NOT NULL,
  brand text NOT NULL,
  model text NOT NULL,
  serial text NOT NULL CHECK (serial ~ '^[A-Z0-9]{4,20}$'),
  reference_no text,
  year integer,
  status text NOT NULL DEFAULT 'draft' CHECK (
    status IN ('draft', 'pending_payment', 'pending_review', 'verified', 'rejected', 'stolen', 'recovered')
  ),
  is_disputed boolean NOT NULL DEFAULT false,
  reject_reason text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  review_requested_at timestamptz(3),
  CONSTRAINT certified_watch_is_undisputed
    CHECK (NOT (is_disputed AND status IN ('verified', 'stolen', 'recovered')))
);
CREATE UNIQUE INDEX watches_active_serial_index ON watches (brand_key, serial)
  WHERE NOT is_disputed AND status IN ('pending_review', 'verified', 'stolen', 'recovered');
CREATE UNIQUE INDEX watches_owner_serial_index ON watches (owner_id, brand_key, serial);
CREATE INDEX watches_owner_time_index ON watches (owner_id, created_at, id);
CREATE INDEX watches_review_queue_index ON watches (review_requested_at, id)
  WHERE status = 'pending_review';

-- The rows of watches_active_serial_index: at most one for each brand and serial.
CREATE VIEW active_watches AS
  SELECT * FROM watches
  WHERE NOT is_disputed AND status IN ('pending_review', 'verified', 'stolen', 'recovered');

-- A certificate holds a copy of brand and serial, so that a revoked one still finds a theft report.
CREATE TABLE certificates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  watch_id uuid REFERENCES watches,
  code text NOT NULL UNIQUE CHECK (code ~ '^[2-9A-HJKMNP-Z]{10}$'),
  brand_key text NOT NULL,
  brand text NOT NULL,
  serial text NOT NULL,
  issued_at timestamptz(3) NOT NULL DEFAULT now(),
  revoked boolean NOT NULL DEFAULT false,
  CONSTRAINT valid_certificate_has_watch CHECK (revoked OR watch_id IS NOT NULL)
);
CREATE INDEX certificates_watch_id_index ON certificates (watch_id);
CREATE UNIQUE INDEX certificates_valid_watch_index ON certificates (watch_id) WHERE NOT revoked;

-- A theft report holds a copy of brand, model and serial, so that it outlives the owner's account.
CREATE TABLE theft_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  watch_id uuid REFERENCES watches,
  brand_key text NOT NULL,
  brand text NOT NULL,
  model text NOT NULL,
  serial text NOT NULL,
  -- normalizeSearchText(model) and normalizeSearchText(brand + ' ' + model).
  model_key text NOT NULL,
  search_text text NOT NULL,
  stolen_on date NOT NULL,
  region text NOT NULL,
  police_ref text,
  reported_at timestamptz(3) NOT NULL DEFAULT now(),
  closed_at timestamptz(3)
);
CREATE INDEX theft_reports_watch_id_index ON theft_reports (watch_id);
CREATE UNIQUE INDEX theft_reports_open_serial_index ON theft_reports (brand_key, serial)
  WHERE closed_at IS NULL;

-- Maps serials that differ only by O/0, I/1 or leading zeros to one value. Nothing else is folded:
-- serials are sequential, so a serial within a small edit distance belongs to another watch.
CREATE FUNCTION fold_serial(serial text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN ltrim(translate(serial, 'OI', '01'), '0');
CREATE INDEX theft_reports_folded_serial_index ON theft_reports (brand_key, fold_serial(serial))
  WHERE closed_at IS NULL;

-- A trigger covers both ways that a watch is deleted: directly, and by cascade from its owner.
CREATE FUNCTION detach_watch_records() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE certificates SET watch_id = NULL, revoked = true WHERE watch_id = OLD.id;
  UPDATE theft_reports SET watch_id = NULL, police_ref = NULL WHERE watch_id = OLD.id;
  RETURN OLD;
END $$;
CREATE TRIGGER detach_watch_records BEFORE DELETE ON watches
  FOR EACH ROW EXECUTE FUNCTION detach_watch_records();
