ALTER TABLE assignments DROP COLUMN details;

ALTER TABLE shift_types
    DROP COLUMN label,
    DROP COLUMN break_minutes,
    DROP COLUMN break_start,
    DROP COLUMN required_skill_id,
    DROP COLUMN skill_minimums;
