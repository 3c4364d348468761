CREATE TABLE clinics (
  id uuid PRIMARY KEY,
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 100),
  phone text CHECK (phone ~ '^[0-9+ -]{1,30}$'),
  hours_text text CHECK (char_length(hours_text) <= 1000),
  insurance_card_key uuid,
  author_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  history jsonb NOT NULL,
  version bigint NOT NULL,
  UNIQUE (family_id, id)
);

CREATE TABLE visits (
  id uuid PRIMARY KEY,
  family_id uuid NOT NULL,
  child_id uuid NOT NULL,
  date date NOT NULL,
  time text CHECK (time ~ '^([01]\d|2[0-3]):[0-5]\d$'),
  symptom_codes text[] NOT NULL,
  symptoms text NOT NULL CHECK (char_length(symptoms) <= 2000),
  since_on date CHECK (since_on <= date),
  clinic_id uuid,
  diagnosis text CHECK (char_length(diagnosis) <= 2000),
  prescription text CHECK (char_length(prescription) <= 2000),
  note text CHECK (char_length(note) <= 2000),
  photo_keys uuid[] NOT NULL CHECK (cardinality(photo_keys) <= 10),
  follow_up_on date CHECK (follow_up_on > date),
  author_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  history jsonb NOT NULL,
  version bigint NOT NULL,
  FOREIGN KEY (family_id, child_id) REFERENCES children (family_id, id) ON DELETE CASCADE,
  -- Not SET NULL: the write that deletes a clinic unlinks each record, so that phones hear of it.
  FOREIGN KEY (family_id, clinic_id) REFERENCES clinics (family_id, id) DEFERRABLE INITIALLY DEFERRED,
  CHECK (symptoms <> '' OR cardinality(symptom_codes) > 0)
);
CREATE INDEX ON visits (family_id, child_id);
CREATE INDEX ON visits (clinic_id);

ALTER TABLE doses
  ADD clinic_id uuid,
  ADD FOREIGN KEY (family_id, clinic_id) REFERENCES clinics (family_id, id) DEFERRABLE INITIALLY DEFERRED;
CREATE INDEX ON doses (clinic_id);

CREATE TABLE health_profiles (
  id uuid PRIMARY KEY,
  family_id uuid NOT NULL,
  child_id uuid NOT NULL,
  allergies text CHECK (char_length(allergies) <= 500),
  conditions text CHECK (char_length(conditions) <= 500),
  eligibility_card_key uuid,
  subsidy_card_key uuid,
  author_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  history jsonb NOT NULL,
  version bigint NOT NULL,
  FOREIGN KEY (family_id, child_id) REFERENCES children (family_id, id) ON DELETE CASCADE,
  UNIQUE (family_id, child_id)
);
