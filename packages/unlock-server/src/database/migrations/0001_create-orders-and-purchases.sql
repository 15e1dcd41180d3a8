-- Up Migration

CREATE TABLE orders (
  order_reference text PRIMARY KEY,
  -- Normalized by the application: trimmed and in lower case.
  email text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ON orders (email);

-- One row per token sold. The last three columns are the device binding.
CREATE TABLE purchases (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  order_reference text NOT NULL REFERENCES orders ON DELETE CASCADE,
  device_id text UNIQUE,
  token text UNIQUE,
  bound_at timestamptz,
  CONSTRAINT purchases_binding_complete
    CHECK (num_nulls(device_id, token, bound_at) IN (0, 3))
);

CREATE INDEX ON purchases (order_reference);
