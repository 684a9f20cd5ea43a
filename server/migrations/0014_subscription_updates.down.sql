DROP TABLE app_store_transactions;
ALTER TABLE subscriptions DROP purchaser_id;
