CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    token_hash text NOT NULL UNIQUE,
    currency char(3) NOT NULL,
    brief_time char(5) NOT NULL,
    timezone text NOT NULL,
    tracking_enabled boolean NOT NULL,
    -- The highest sequence of each synced table, by table name.
    -- Writers lock this row, so sequences commit in increasing order and a pull misses none.
    last_sequences jsonb NOT NULL DEFAULT '{}',
    -- Rows in all synced tables, tombstones included.
    record_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL
);
