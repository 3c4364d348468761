CREATE TABLE orders (
  id uuid PRIMARY KEY,
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  user_id uuid NOT NULL,
  photo_keys uuid[] NOT NULL CHECK (cardinality(photo_keys) = 16),
  partner_order_id text,
  status text NOT NULL
    CHECK (status IN ('draft', 'submitted', 'paid', 'printing', 'shipped', 'cancelled')),
  created_at timestamptz NOT NULL,
  version bigint NOT NULL,
  -- For the person who ordered alone: it never reaches a changes list.
  checkout_url text,
  CHECK ((status = 'draft') = (partner_order_id IS NULL))
);
CREATE INDEX ON orders (family_id);
