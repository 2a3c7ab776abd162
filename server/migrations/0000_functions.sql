CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE FUNCTION get_utc_date() RETURNS date LANGUAGE sql STABLE PARALLEL SAFE
  RETURN (now() AT TIME ZONE 'UTC')::date;

-- The API's timestamp format, for values inside JSON. to_json would use the session's time zone.
CREATE FUNCTION format_timestamp(value timestamptz) RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
  RETURN to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');
