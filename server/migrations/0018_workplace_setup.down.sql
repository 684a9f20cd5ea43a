DROP TABLE special_date_counts, special_dates, skills;
ALTER TABLE teams DROP COLUMN rules;
