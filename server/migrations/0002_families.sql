CREATE TABLE families (
  id uuid PRIMARY KEY,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 50),
  owner_id uuid NOT NULL REFERENCES users,
  time_zone text NOT NULL,
  created_at timestamptz NOT NULL,
  version bigint NOT NULL
);
CREATE INDEX ON families (owner_id);

-- The last version given to any of the family's records. Its row lock puts commits in order.
CREATE TABLE family_counters (
  family_id uuid PRIMARY KEY REFERENCES families ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  last_version bigint NOT NULL DEFAULT 0
);

CREATE TABLE members (
  id uuid PRIMARY KEY,
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('owner', 'member')),
  relation text NOT NULL CHECK (char_length(relation) BETWEEN 1 AND 50),
  joined_at timestamptz NOT NULL,
  version bigint NOT NULL,
  UNIQUE (family_id, user_id)
);
CREATE INDEX ON members (user_id);
CREATE UNIQUE INDEX members_one_owner ON members (family_id) WHERE role = 'owner';

ALTER TABLE families ADD CONSTRAINT owner_is_member
  FOREIGN KEY (id, owner_id) REFERENCES members (family_id, user_id) DEFERRABLE INITIALLY DEFERRED;

CREATE TABLE invites (
  family_id uuid PRIMARY KEY REFERENCES families ON DELETE CASCADE,
  code text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);

-- author_id has no foreign key in any record's table: a record outlives its author's account.
CREATE TABLE children (
  id uuid PRIMARY KEY,
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 50),
  status text NOT NULL CHECK (status IN ('expected', 'born')),
  birth_date date,
  due_date date,
  sex text CHECK (sex IN ('f', 'm')),
  archived boolean NOT NULL,
  author_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  history jsonb NOT NULL,
  version bigint NOT NULL,
  UNIQUE (family_id, id),
  CHECK ((status = 'born') = (birth_date IS NOT NULL)),
  CHECK (status = 'born' OR due_date IS NOT NULL)
);

-- One row for each record that ever existed. child_id is null for the family's own records.
CREATE TABLE changes (
  type text NOT NULL,
  id uuid NOT NULL,
  family_id uuid NOT NULL REFERENCES family_counters ON DELETE CASCADE,
  child_id uuid,
  version bigint NOT NULL,
  deleted boolean NOT NULL,
  PRIMARY KEY (id, type),
  UNIQUE (family_id, version)
);

-- What each idempotency key was used for: ids, never content.
CREATE TABLE receipts (
  user_id uuid NOT NULL,
  key uuid NOT NULL,
  family_id uuid NOT NULL REFERENCES family_counters ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  type text NOT NULL,
  record_id uuid NOT NULL,
  PRIMARY KEY (user_id, key)
);
CREATE INDEX ON receipts (family_id);
