-- The user who submitted the receipt, or NULL if that was not recorded. It has no foreign key, so that
-- a deleted account does not read as an unknown one.
ALTER TABLE subscriptions ADD purchaser_id uuid;

-- The latest known state of each App Store transaction. Signed copies arrive late, repeatedly and out of order.
CREATE TABLE app_store_transactions (
    id        text PRIMARY KEY,
    signed_at timestamptz NOT NULL,
    revoked   boolean NOT NULL
);
