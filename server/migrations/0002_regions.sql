-- Up Migration
-- An import deletes and inserts its row, so only imported data may reference this table.
CREATE TABLE regions (
  id text PRIMARY KEY,
  import_id uuid NOT NULL,
  name text NOT NULL,
  bbox double precision[] NOT NULL,
  center jsonb NOT NULL,
  country_code text,
  driving_side text NOT NULL CHECK (driving_side IN ('left', 'right')),
  time_zone text NOT NULL,
  data_date date,
  has_elevation boolean NOT NULL,
  has_tree_cover boolean NOT NULL,
  has_crash_data boolean NOT NULL,
  imported_at timestamptz NOT NULL
);

-- Binary data that servers keep in memory, in chunks that bound the size of one message.
CREATE TABLE region_artifacts (
  region_id text NOT NULL REFERENCES regions ON DELETE CASCADE,
  kind text NOT NULL,
  chunk_index integer NOT NULL,
  data bytea NOT NULL,
  PRIMARY KEY (region_id, kind, chunk_index)
);

ALTER TABLE region_artifacts ALTER data SET STORAGE EXTERNAL;

CREATE TABLE pois (
  region_id text NOT NULL REFERENCES regions ON DELETE CASCADE,
  id text NOT NULL,
  category text NOT NULL
    CHECK (category IN ('parking', 'rental', 'repair', 'water', 'toilet', 'transit')),
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  name text NOT NULL,
  extra jsonb NOT NULL,
  PRIMARY KEY (region_id, id)
);

CREATE TABLE neighbourhoods (
  id text PRIMARY KEY,
  region_id text NOT NULL REFERENCES regions ON DELETE CASCADE,
  name text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);

-- Down Migration
DROP TABLE neighbourhoods, pois, region_artifacts, regions;
