-- The Idempotency-Key headers of a session's successful requests.
CREATE TABLE idempotency_keys (
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    key        text NOT NULL,
    PRIMARY KEY (session_id, key)
);
