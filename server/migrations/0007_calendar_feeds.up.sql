CREATE TABLE calendar_feeds (
    membership_id uuid PRIMARY KEY REFERENCES memberships ON DELETE CASCADE,
    -- Not hashed, because a member gets the same address again on each device.
    token         text NOT NULL UNIQUE
);
