-- Up Migration
-- The counted trips by the quarter hour in which they start, so that the dashboard reads no trip.
-- Midnight falls on a quarter hour in every time zone.
CREATE TABLE region_totals (
  region_id text NOT NULL,
  quarter_hour timestamptz NOT NULL,
  ride_count integer NOT NULL,
  counted_distance_m bigint NOT NULL,
  PRIMARY KEY (region_id, quarter_hour)
);

-- `factor` is 1 to add the trip and -1 to subtract it.
CREATE FUNCTION add_to_region_totals(trip trips, factor integer) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  IF trip.region_id IS NOT NULL AND trip.counted_distance_m > 0 THEN
    INSERT INTO region_totals (region_id, quarter_hour, ride_count, counted_distance_m)
    VALUES (trip.region_id, date_bin('15 minutes', trip.started_at, 'epoch'),
      factor, factor * trip.counted_distance_m)
    ON CONFLICT (region_id, quarter_hour) DO UPDATE
    SET ride_count = region_totals.ride_count + excluded.ride_count,
        counted_distance_m = region_totals.counted_distance_m + excluded.counted_distance_m;
  END IF;
END $$;

CREATE FUNCTION update_region_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- The trigger is deferred, so this is a transaction's last lock and cannot cause a deadlock.
  PERFORM pg_advisory_xact_lock(hashtextextended('region_totals', 0));
  PERFORM add_to_region_totals(OLD, -1), add_to_region_totals(NEW, 1);
  RETURN NULL;
END $$;

CREATE CONSTRAINT TRIGGER trips_update_region_totals AFTER INSERT OR UPDATE OR DELETE ON trips
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_region_totals();

SELECT add_to_region_totals(trips, 1) FROM trips;

-- Down Migration
DROP FUNCTION update_region_totals, add_to_region_totals CASCADE;
DROP TABLE region_totals;
