CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  password_hash text NOT NULL,
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 50),
  locale text NOT NULL CHECK (locale IN ('ja', 'en')),
  created_at timestamptz NOT NULL
);

-- One row for each signed-in phone.
CREATE TABLE sign_ins (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  push_token text
);
CREATE INDEX ON sign_ins (user_id);
CREATE INDEX ON sign_ins USING hash (push_token);

CREATE TABLE mail_codes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('confirmEmail', 'resetPassword')),
  code_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL,
  tries_left integer NOT NULL,
  PRIMARY KEY (user_id, purpose)
);

-- The idempotency key of each message to support, and nothing of its text.
CREATE TABLE support_mails (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key uuid NOT NULL,
  PRIMARY KEY (user_id, key)
);

-- The layout is rate-limiter-flexible's.
CREATE TABLE throttles (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
