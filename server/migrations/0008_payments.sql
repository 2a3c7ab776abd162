CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The row outlives the account, so that its receipt stays used.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  purpose text NOT NULL CHECK (purpose IN ('watch_registration', 'listing')),
  target_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'succeeded', 'failed')),
  -- For a succeeded payment, the transaction id from the verified receipt.
  provider_ref text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX payments_user_id_index ON payments (user_id);
CREATE INDEX payments_target_index ON payments (target_id, created_at);
CREATE UNIQUE INDEX payments_receipt_index ON payments (provider_ref) WHERE status = 'succeeded';
