CREATE TABLE transactions (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    sequence bigint NOT NULL,
    amount numeric(12, 2) NOT NULL CHECK (amount > 0),
    direction text NOT NULL CHECK (direction IN ('out', 'in')),
    currency char(3) NOT NULL,
    merchant varchar(80) NOT NULL,
    category text NOT NULL
        CHECK (category IN ('food', 'transport', 'rent', 'shopping', 'bills', 'income', 'other')),
    occurred_at timestamptz NOT NULL,
    source text NOT NULL CHECK (source IN ('sms', 'manual', 'voice', 'csv')),
    -- Not unique: two equal payments in one minute share a key.
    dedupe_key char(64) NOT NULL,
    hidden boolean NOT NULL,
    -- No foreign key: an expense can be uploaded before its meal.
    meal_id uuid,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    PRIMARY KEY (account_id, id),
    UNIQUE (account_id, sequence)
);

CREATE INDEX transactions_counted_by_time ON transactions (account_id, occurred_at)
    WHERE deleted_at IS NULL AND NOT hidden;

CREATE TABLE meals (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    sequence bigint NOT NULL,
    type text NOT NULL CHECK (type IN ('breakfast', 'lunch', 'dinner', 'snack')),
    description varchar(120) NOT NULL,
    eaten_at timestamptz NOT NULL,
    cost numeric(12, 2) CHECK (cost > 0),
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    PRIMARY KEY (account_id, id),
    UNIQUE (account_id, sequence)
);

CREATE TABLE memories (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    sequence bigint NOT NULL,
    fact varchar(200) NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    PRIMARY KEY (account_id, id),
    UNIQUE (account_id, sequence)
);
