CREATE INDEX theft_reports_time_index ON theft_reports (reported_at, id) WHERE closed_at IS NULL;
CREATE INDEX theft_reports_brand_index ON theft_reports (brand_key, reported_at, id)
  WHERE closed_at IS NULL;
-- With fastupdate, every search would also scan a list of the entries added since the last vacuum.
CREATE INDEX theft_reports_search_index ON theft_reports
  USING gin (search_text gin_trgm_ops, brand_key) WITH (fastupdate = off) WHERE closed_at IS NULL;
CREATE INDEX theft_reports_brand_model_index ON theft_reports (brand_key, model_key, reported_at, id)
  WHERE closed_at IS NULL;
CREATE INDEX theft_reports_model_index ON theft_reports (model_key, reported_at, id)
  WHERE closed_at IS NULL;

-- The ledger's filter options: one row for each brand and model with an open report. The trigger
-- below is its only writer.
CREATE TABLE ledger_models (
  brand_key text NOT NULL,
  model_key text NOT NULL,
  brand text NOT NULL,
  model text NOT NULL,
  report_count integer NOT NULL,
  PRIMARY KEY (brand_key, model_key)
);

CREATE FUNCTION update_ledger_model() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'DELETE' AND NEW.closed_at IS NULL THEN
    INSERT INTO ledger_models VALUES (NEW.brand_key, NEW.model_key, NEW.brand, NEW.model, 1)
    ON CONFLICT (brand_key, model_key) DO UPDATE SET report_count = ledger_models.report_count + 1;
  END IF;
  IF TG_OP <> 'INSERT' AND OLD.closed_at IS NULL THEN
    UPDATE ledger_models SET report_count = report_count - 1
    WHERE brand_key = OLD.brand_key AND model_key = OLD.model_key;
    DELETE FROM ledger_models
    WHERE brand_key = OLD.brand_key AND model_key = OLD.model_key AND report_count = 0;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER update_ledger_model
  AFTER INSERT OR DELETE OR UPDATE OF closed_at, brand_key, model_key ON theft_reports
  FOR EACH ROW EXECUTE FUNCTION update_ledger_model();
