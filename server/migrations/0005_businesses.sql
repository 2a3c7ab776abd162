CREATE TABLE businesses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  reg_number text NOT NULL,
  city text NOT NULL,
  -- normalizeSearchText(name) and normalizeSearchText(city).
  search_name text COLLATE "C" NOT NULL,
  city_key text COLLATE "C" NOT NULL,
  description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 500),
  website text,
  status text NOT NULL DEFAULT 'applied' CHECK (
    status IN ('applied', 'pending_payment', 'under_review', 'verified', 'rejected', 'lapsed')
  ),
  reject_reason text,
  listing_paid_until date,
  follower_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  review_requested_at timestamptz(3),
  verified_at timestamptz(3)
);
CREATE INDEX businesses_name_index ON businesses (search_name, id) WHERE status = 'verified';
CREATE INDEX businesses_city_index ON businesses (city_key, search_name, id) WHERE status = 'verified';
CREATE INDEX businesses_search_index ON businesses USING gin (search_name gin_trgm_ops)
  WITH (fastupdate = off) WHERE status = 'verified';
-- The directory's total and its list of cities read this index instead of the much wider table.
CREATE INDEX businesses_count_index ON businesses (city_key, city)
  INCLUDE (id, user_id, listing_paid_until) WHERE status = 'verified';
CREATE INDEX businesses_review_queue_index ON businesses (review_requested_at, id)
  WHERE status = 'under_review';

CREATE TABLE business_brands (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  brand_key text NOT NULL,
  brand text NOT NULL,
  sort_index integer NOT NULL,
  PRIMARY KEY (business_id, brand_key)
);
CREATE INDEX business_brands_brand_key_index ON business_brands (brand_key, business_id);

CREATE TABLE follows (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, business_id)
);
CREATE INDEX follows_business_id_index ON follows (business_id);

CREATE FUNCTION update_follower_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    UPDATE businesses SET follower_count = follower_count + 1 WHERE id = NEW.business_id;
  ELSE
    UPDATE businesses SET follower_count = follower_count - 1 WHERE id = OLD.business_id;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER update_follower_count AFTER INSERT OR DELETE ON follows
  FOR EACH ROW EXECUTE FUNCTION update_follower_count();

-- Every public read of a business uses this view, so expiry does not wait for the lapse job.
CREATE VIEW listed_businesses AS
  SELECT * FROM businesses WHERE status = 'verified' AND listing_paid_until >= get_utc_date();
