-- Up Migration
CREATE TABLE tiles (
  z smallint NOT NULL,
  x integer NOT NULL,
  y integer NOT NULL,
  region_id text NOT NULL REFERENCES regions ON DELETE CASCADE,
  -- A gzipped Mapbox Vector Tile.
  data bytea NOT NULL,
  PRIMARY KEY (z, x, y, region_id)
);

CREATE TABLE packs (
  id text PRIMARY KEY,
  region_id text NOT NULL REFERENCES regions ON DELETE CASCADE,
  name text NOT NULL,
  districts text[] NOT NULL,
  bbox double precision[] NOT NULL,
  format_version integer NOT NULL,
  size_bytes integer NOT NULL,
  md5 text NOT NULL
);

-- Chunks bound the memory that one download holds.
CREATE TABLE pack_chunks (
  pack_id text NOT NULL REFERENCES packs ON DELETE CASCADE,
  chunk_index integer NOT NULL,
  data bytea NOT NULL,
  PRIMARY KEY (pack_id, chunk_index)
);

ALTER TABLE tiles ALTER data SET STORAGE EXTERNAL;
ALTER TABLE pack_chunks ALTER data SET STORAGE EXTERNAL;

-- Down Migration
DROP TABLE pack_chunks, packs, tiles;
