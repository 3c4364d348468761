CREATE TABLE care_events (
  id uuid PRIMARY KEY,
  family_id uuid NOT NULL,
  child_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('feed', 'diaper', 'sleep', 'bath', 'temp', 'medicine')),
  start_at timestamptz NOT NULL,
  end_at timestamptz CHECK (end_at >= start_at),
  amount_ml integer CHECK (amount_ml BETWEEN 0 AND 400),
  feed_kind text CHECK (feed_kind IN ('breast', 'formula', 'expressed', 'solids')),
  side text CHECK (side IN ('left', 'right')),
  left_seconds integer CHECK (left_seconds BETWEEN 0 AND 10800),
  right_seconds integer CHECK (right_seconds BETWEEN 0 AND 10800),
  timing_since timestamptz CHECK (timing_since IS NULL OR side IS NOT NULL),
  diaper_kind text CHECK (diaper_kind IN ('wet', 'dirty', 'both')),
  temp_c numeric(3, 1) CHECK (temp_c BETWEEN 34 AND 42),
  medicine_name text CHECK (char_length(medicine_name) BETWEEN 1 AND 100),
  note text CHECK (char_length(note) <= 1000),
  stops jsonb NOT NULL,
  end_inferred boolean NOT NULL,
  author_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  history jsonb NOT NULL,
  version bigint NOT NULL,
  FOREIGN KEY (family_id, child_id) REFERENCES children (family_id, id) ON DELETE CASCADE,
  CHECK (type = 'feed' OR num_nonnulls(amount_ml, feed_kind, side, left_seconds, right_seconds) = 0),
  CHECK (type = 'diaper' OR diaper_kind IS NULL),
  CHECK ((type = 'temp') = (temp_c IS NOT NULL)),
  CHECK ((type = 'medicine') = (medicine_name IS NOT NULL))
);
CREATE INDEX care_events_by_start ON care_events (child_id, type, start_at);
CREATE INDEX sleeps_by_end ON care_events (child_id, coalesce(end_at, 'infinity'))
  WHERE type = 'sleep';
