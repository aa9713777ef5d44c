-- Up Migration
-- Lets a ride that began on Plus finish on Cool after the plan ends.
ALTER TABLE users ADD COLUMN plus_ended_at timestamptz;

CREATE FUNCTION record_plus_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.plus_ended_at = now();
  RETURN NEW;
END;
$$;

CREATE TRIGGER users_record_plus_end BEFORE UPDATE OF plan ON users
FOR EACH ROW WHEN (OLD.plan = 'plus' AND NEW.plan <> 'plus')
EXECUTE FUNCTION record_plus_end();

-- Down Migration
DROP FUNCTION record_plus_end CASCADE;
ALTER TABLE users DROP COLUMN plus_ended_at;
