ALTER TABLE teams DROP COLUMN currency, DROP COLUMN weekly_budget;
