-- Up Migration
CREATE TABLE trips (
  id uuid PRIMARY KEY,
  -- Of two trips that overlap in time, the one uploaded first counts.
  upload_order bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- No foreign key: a trip outlives a re-import of its region.
  region_id text,
  mode text CHECK (mode IN ('safe', 'fast', 'flat', 'cool')),
  route_id text,
  started_at timestamptz NOT NULL,
  ended_at timestamptz NOT NULL,
  time_zone text NOT NULL,
  local_date date NOT NULL,
  distance_m integer NOT NULL,
  -- Without the stretches at motor speed and those that another trip covers.
  counted_distance_m integer NOT NULL DEFAULT 0,
  duration_s integer NOT NULL,
  climb_m integer,
  safety_score integer
);

CREATE INDEX trips_by_user ON trips (user_id, started_at, id) INCLUDE (counted_distance_m);

-- The large values of a trip, kept apart so that totals scan narrow rows.
CREATE TABLE trip_geometries (
  trip_id uuid PRIMARY KEY REFERENCES trips ON DELETE CASCADE,
  track json NOT NULL,
  outline json NOT NULL,
  stretches json NOT NULL,
  elevation json,
  -- The heatmap streets that this trip counts for.
  street_keys text[] NOT NULL
);

CREATE TABLE heatmap_streets (
  key text PRIMARY KEY,
  region_id text NOT NULL,
  name text,
  polyline json NOT NULL,
  ride_count integer NOT NULL,
  rider_count integer NOT NULL
);

CREATE INDEX heatmap_streets_most_ridden ON heatmap_streets (region_id, ride_count DESC, key);

CREATE TABLE heatmap_riders (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key text NOT NULL,
  ride_count integer NOT NULL,
  PRIMARY KEY (user_id, key)
);

-- Down Migration
DROP TABLE heatmap_riders, heatmap_streets, trip_geometries, trips;
