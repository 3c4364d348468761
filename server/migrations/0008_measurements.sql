CREATE TABLE measurements (
  id uuid PRIMARY KEY,
  family_id uuid NOT NULL,
  child_id uuid NOT NULL,
  date date NOT NULL,
  weight_kg numeric(6, 3) CHECK (weight_kg BETWEEN 0.2 AND 100),
  height_cm numeric(4, 1) CHECK (height_cm BETWEEN 15 AND 200),
  head_cm numeric(3, 1) CHECK (head_cm BETWEEN 10 AND 70),
  author_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  history jsonb NOT NULL,
  version bigint NOT NULL,
  FOREIGN KEY (family_id, child_id) REFERENCES children (family_id, id) ON DELETE CASCADE,
  CHECK (num_nonnulls(weight_kg, height_cm, head_cm) > 0)
);
CREATE INDEX ON measurements (child_id);
