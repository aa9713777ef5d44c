-- Up Migration
CREATE TABLE sign_in_codes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- No foreign key: an address without an account receives codes too.
  email text NOT NULL,
  -- Null until the message is sent, and again once the code is used.
  code_hash bytea,
  ip_hash bytea NOT NULL,
  failure_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);

CREATE INDEX sign_in_codes_email ON sign_in_codes (email);
CREATE INDEX sign_in_codes_ip_hash ON sign_in_codes (ip_hash);

-- Down Migration
DROP TABLE sign_in_codes;
