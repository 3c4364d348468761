-- reminder_mail is null until the person chooses; their relation to each family decides meanwhile.
ALTER TABLE users
  ADD COLUMN email_confirmed boolean NOT NULL DEFAULT false,
  ADD COLUMN reminder_mail boolean;

CREATE TABLE email_confirmations (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Who has been mailed about which appointment.
CREATE TABLE reminder_mails (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  planned_on date NOT NULL,
  PRIMARY KEY (child_id, planned_on, user_id)
);
