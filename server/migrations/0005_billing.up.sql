-- The primary key ties a store subscription to one team.
CREATE TABLE subscriptions (
    store      text NOT NULL CHECK (store IN ('app_store', 'google_play')),
    -- The App Store's originalTransactionId, or Google Play's purchase token.
    id         text NOT NULL,
    team_id    uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    expires_at timestamptz NOT NULL,
    -- The team's date at expires_at, fixed when that expiry was recorded.
    pro_until  date NOT NULL,
    checked_at timestamptz NOT NULL,
    PRIMARY KEY (store, id)
);

CREATE INDEX subscriptions_team ON subscriptions (team_id);
