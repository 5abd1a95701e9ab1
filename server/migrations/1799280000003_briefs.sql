-- Only the latest brief is kept, so that an old one cannot name a merchant that was since deleted.
CREATE TABLE briefs (
    account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    id uuid NOT NULL,
    date date NOT NULL,
    currency char(3) NOT NULL,
    spent_total numeric(18, 2) NOT NULL,
    received_total numeric(18, 2) NOT NULL,
    top_category text,
    attention_items text[] NOT NULL CHECK (cardinality(attention_items) <= 3),
    text text NOT NULL,
    created_at timestamptz NOT NULL
);
