CREATE TABLE doses (
  id uuid PRIMARY KEY,
  family_id uuid NOT NULL,
  child_id uuid NOT NULL,
  vaccine_code text NOT NULL CHECK (char_length(vaccine_code) BETWEEN 1 AND 64),
  dose_no integer NOT NULL CHECK (dose_no BETWEEN 1 AND 20),
  season integer,
  custom boolean NOT NULL,
  name text CHECK (char_length(name) BETWEEN 1 AND 50),
  planned_on date,
  planned_time text CHECK (planned_time ~ '^([01]\d|2[0-3]):[0-5]\d$'),
  done_on date,
  lot text CHECK (char_length(lot) BETWEEN 1 AND 40),
  skipped boolean NOT NULL,
  author_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  history jsonb NOT NULL,
  version bigint NOT NULL,
  FOREIGN KEY (family_id, child_id) REFERENCES children (family_id, id) ON DELETE CASCADE,
  UNIQUE NULLS NOT DISTINCT (child_id, vaccine_code, dose_no, season),
  CHECK (custom OR name IS NULL)
);
CREATE INDEX doses_waiting ON doses (planned_on) WHERE done_on IS NULL;
