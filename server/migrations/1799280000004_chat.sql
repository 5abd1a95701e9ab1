-- A user's message with its reply. One row holds both, so that neither is stored without the other.
CREATE TABLE chat_turns (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    text varchar(1000) NOT NULL,
    reply_id uuid NOT NULL,
    reply_text varchar(1000) NOT NULL,
    -- Memories that the turn saved or could have quoted. Deleting one removes the turn from later context.
    memory_ids uuid[] NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (account_id, id),
    UNIQUE (account_id, sequence)
);

-- The latest local day on which the account got a reply.
CREATE TABLE chat_quotas (
    account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    day date NOT NULL,
    used_count integer NOT NULL CHECK (used_count BETWEEN 0 AND 10),
    -- The end of `day` in the account's timezone at the day's first reply.
    day_ends_at timestamptz NOT NULL
);
