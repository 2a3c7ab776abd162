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
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  review_requested_at timestamptz(3),
  verified_at timestamptz(3)
);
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

CREATE FUNCTION get_utc_date() RETURNS date LANGUAGE sql STABLE PARALLEL SAFE
  RETURN (now() AT TIME ZONE 'UTC')::date;

-- Every public read of a business uses this view, so expiry does not wait for the lapse job.
CREATE VIEW listed_businesses AS
  SELECT * FROM businesses WHERE status = 'verified' AND listing_paid_until >= get_utc_date();
