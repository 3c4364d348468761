CREATE TABLE entries (
  id uuid PRIMARY KEY,
  family_id uuid NOT NULL,
  child_id uuid NOT NULL,
  date date NOT NULL,
  text text NOT NULL CHECK (char_length(text) <= 5000),
  -- No foreign key: an entry arrives before its photos.
  photo_keys uuid[] NOT NULL CHECK (cardinality(photo_keys) <= 10),
  author_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  history jsonb NOT NULL,
  version bigint NOT NULL,
  UNIQUE (family_id, child_id, id),
  FOREIGN KEY (family_id, child_id) REFERENCES children (family_id, id) ON DELETE CASCADE
);
CREATE INDEX ON entries (author_id);

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  family_id uuid NOT NULL,
  child_id uuid NOT NULL,
  entry_id uuid NOT NULL,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 1000),
  author_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  history jsonb NOT NULL,
  version bigint NOT NULL,
  FOREIGN KEY (family_id, child_id, entry_id) REFERENCES entries (family_id, child_id, id)
    ON DELETE CASCADE
);
CREATE INDEX ON comments (entry_id);
CREATE INDEX ON comments (author_id);

CREATE TABLE shares (
  id uuid PRIMARY KEY,
  family_id uuid NOT NULL,
  child_id uuid NOT NULL,
  entry_id uuid NOT NULL,
  author_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('sending', 'sent', 'failed')),
  sent_count integer NOT NULL,
  failed_count integer NOT NULL,
  sent_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  version bigint NOT NULL,
  FOREIGN KEY (family_id, child_id, entry_id) REFERENCES entries (family_id, child_id, id)
    ON DELETE CASCADE
);
CREATE INDEX ON shares (entry_id);
CREATE INDEX ON shares (family_id, author_id);

-- The part of a share that never reaches a phone's changes list.
CREATE TABLE share_links (
  share_id uuid PRIMARY KEY REFERENCES shares ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  locale text NOT NULL CHECK (locale IN ('ja', 'en')),
  recipients text[] NOT NULL CHECK (cardinality(recipients) BETWEEN 1 AND 5),
  failed_recipients text[] NOT NULL DEFAULT '{}'
);
