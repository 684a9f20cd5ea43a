ALTER TABLE shift_types
    -- Empty in a row of version 1.0.0, until the next write to its team's shift types. Readers derive it as that version did.
    ADD COLUMN label text NOT NULL DEFAULT '',
    ADD COLUMN break_minutes integer NOT NULL DEFAULT 0 CHECK (break_minutes >= 0),
    -- Set for a split shift.
    ADD COLUMN break_start clock_time,
    ADD COLUMN required_skill_id uuid,
    -- A list of SkillMinimum values.
    ADD COLUMN skill_minimums jsonb NOT NULL DEFAULT '[]';

-- A ShiftDetails value with at least one field, or NULL.
ALTER TABLE assignments ADD COLUMN details jsonb CHECK (jsonb_typeof(details) = 'object');
