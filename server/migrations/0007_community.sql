-- Up Migration
CREATE TABLE posts (
  id uuid PRIMARY KEY,
  creation_order bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  trip_id uuid NOT NULL UNIQUE REFERENCES trips ON DELETE CASCADE,
  caption text NOT NULL,
  -- All that other riders may see of the trip, so that the feed never reads a track.
  ride json NOT NULL,
  is_hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX posts_author_id ON posts (author_id);

CREATE TABLE post_likes (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (post_id, user_id)
);

CREATE INDEX post_likes_user_id ON post_likes (user_id);

CREATE TABLE post_reactions (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  emoji text NOT NULL,
  PRIMARY KEY (post_id, user_id)
);

CREATE INDEX post_reactions_user_id ON post_reactions (user_id);

CREATE TABLE post_flags (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (post_id, user_id)
);

CREATE INDEX post_flags_user_id ON post_flags (user_id);

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  is_hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX comments_by_post ON comments (post_id, creation_order);
CREATE INDEX comments_author_id ON comments (author_id);

CREATE TABLE comment_flags (
  comment_id uuid NOT NULL REFERENCES comments ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (comment_id, user_id)
);

CREATE INDEX comment_flags_user_id ON comment_flags (user_id);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (blocker_id, blocked_id)
);

CREATE INDEX blocks_blocked_id ON blocks (blocked_id);

-- A block hides each of the two riders from the other.
CREATE VIEW mutual_blocks (viewer_id, hidden_user_id) AS
  SELECT blocker_id, blocked_id FROM blocks
  UNION ALL
  SELECT blocked_id, blocker_id FROM blocks;

-- Down Migration
DROP VIEW mutual_blocks;
DROP TABLE blocks, comment_flags, comments, post_flags, post_reactions, post_likes, posts;
