CREATE TABLE media (
  id uuid PRIMARY KEY,
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('diary', 'health')),
  width integer NOT NULL CHECK (width > 0),
  height integer NOT NULL CHECK (height > 0),
  created_at timestamptz NOT NULL,
  version bigint NOT NULL,
  -- When the clean-up job first found that no record names it.
  unused_since timestamptz
);
CREATE INDEX ON media (family_id);
