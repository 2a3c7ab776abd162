CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

-- pg_trgm declares `%>` as cheap as an integer comparison, so the planner applies it to every row
-- instead of using the index. Only the function's owner, usually a superuser, can correct that.
DO $$
BEGIN
  ALTER FUNCTION word_similarity_commutator_op COST 100;
EXCEPTION WHEN insufficient_privilege THEN
  RAISE WARNING 'cannot set COST of word_similarity_commutator_op: directory search will be slower';
END $$;

CREATE FUNCTION get_utc_date() RETURNS date LANGUAGE sql STABLE PARALLEL SAFE
  RETURN (now() AT TIME ZONE 'UTC')::date;

-- The API's timestamp format, for values inside JSON. to_json would use the session's time zone.
CREATE FUNCTION format_timestamp(value timestamptz) RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
  RETURN to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');
