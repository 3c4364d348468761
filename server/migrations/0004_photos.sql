CREATE TABLE media (
  id uuid PRIMARY KEY,
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('diary', 'health')),
  width integer NOT NULL CHECK (width > 0),
  height integer NOT NULL CHECK (height > 0),
  created_at timestamptz NOT NULL,
  version bigint NOT NULL,
  -- By this, deleting an account finds the person's photos.
  uploader_id uuid,
  -- When the clean-up job first found that no record names it.
  unused_since timestamptz
);
CREATE INDEX ON media (family_id);
CREATE INDEX ON media (uploader_id);
