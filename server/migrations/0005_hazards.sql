-- Up Migration
CREATE TABLE hazards (
  id uuid PRIMARY KEY,
  type text NOT NULL CHECK (type IN ('pothole', 'construction', 'glass', 'junction', 'other')),
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  note text,
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'expired', 'hidden')),
  confirms integer NOT NULL DEFAULT 0,
  -- Confirmations by riders other than the reporter.
  peer_confirms integer NOT NULL DEFAULT 0,
  dismisses integer NOT NULL DEFAULT 0,
  flags integer NOT NULL DEFAULT 0,
  is_xp_paid boolean NOT NULL DEFAULT false,
  revision integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  last_confirmed_at timestamptz NOT NULL,
  -- The report limit counts by this time, because the client chooses created_at.
  received_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX hazards_active_position ON hazards USING gist (point(lng, lat))
  WHERE status = 'active';
CREATE INDEX hazards_active_last_confirmed_at ON hazards (last_confirmed_at)
  WHERE status = 'active';
CREATE INDEX hazards_reporter_id ON hazards (reporter_id, received_at);
CREATE INDEX hazards_flagged ON hazards (flags) WHERE flags > 0;

CREATE TABLE hazard_votes (
  hazard_id uuid NOT NULL REFERENCES hazards ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  vote text NOT NULL CHECK (vote IN ('confirm', 'dismiss')),
  voted_at timestamptz NOT NULL,
  PRIMARY KEY (hazard_id, user_id)
);

CREATE INDEX hazard_votes_user_id ON hazard_votes (user_id);

CREATE TABLE hazard_flags (
  hazard_id uuid NOT NULL REFERENCES hazards ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (hazard_id, user_id)
);

CREATE INDEX hazard_flags_user_id ON hazard_flags (user_id);

-- Down Migration
DROP TABLE hazard_flags, hazard_votes, hazards;
