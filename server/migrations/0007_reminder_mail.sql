-- reminder_mail is null until the person chooses; their relation to each family decides meanwhile.
ALTER TABLE users
  ADD COLUMN email_confirmed boolean NOT NULL DEFAULT false,
  ADD COLUMN reminder_mail boolean;

-- Who has been mailed about which appointment.
CREATE TABLE reminder_mails (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  planned_on date NOT NULL,
  PRIMARY KEY (child_id, planned_on, user_id)
);
