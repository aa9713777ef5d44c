-- Up Migration
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text NOT NULL,
  -- No foreign key: the choice outlives a re-import of the region.
  neighbourhood_id text,
  role text NOT NULL DEFAULT 'rider' CHECK (role IN ('rider', 'moderator')),
  plan text NOT NULL DEFAULT 'free' CHECK (plan IN ('free', 'plus')),
  xp integer NOT NULL DEFAULT 0,
  streak_days integer NOT NULL DEFAULT 0,
  streak_expires_at timestamptz,
  last_ride_date date,
  -- Determines the size and offset of the rider's hidden zones. No response contains it.
  zone_secret uuid NOT NULL DEFAULT gen_random_uuid(),
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX users_neighbourhood_id ON users (neighbourhood_id);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id ON sessions (user_id);

-- Down Migration
DROP TABLE sessions, users;
