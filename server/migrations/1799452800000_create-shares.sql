-- Up Migration

CREATE TABLE shares (
  code text COLLATE "C" PRIMARY KEY,
  -- SHA-256 of the secret. NULL marks a tombstone, which no secret matches.
  secret_hash bytea,
  today_ml double precision,
  fridge_ml double precision,
  freezer_ml double precision,
  deep_freezer_ml double precision,
  days_left double precision,
  updated_at timestamptz,
  -- A date, not a timestamp: only a day's first write changes an indexed column, so the others are heap-only updates.
  written_on date NOT NULL DEFAULT current_date,
  CONSTRAINT snapshot_or_tombstone CHECK (
    num_nulls(secret_hash, today_ml, fridge_ml, freezer_ml, deep_freezer_ml, updated_at) = 0
    OR num_nonnulls(secret_hash, today_ml, fridge_ml, freezer_ml, deep_freezer_ml, days_left, updated_at) = 0
  )
) WITH (fillfactor = 90);

CREATE INDEX shares_written_on_index ON shares (written_on);

-- Down Migration

DROP TABLE shares;
