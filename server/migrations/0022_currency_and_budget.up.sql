ALTER TABLE teams
    -- An ISO 4217 code. NULL until the first amount is entered.
    ADD COLUMN currency text CHECK (currency ~ '^[A-Z]{3}$'),
    -- In the minor unit of currency.
    ADD COLUMN weekly_budget bigint CHECK (weekly_budget >= 0);
