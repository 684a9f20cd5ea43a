ALTER TABLE membership_links DROP joined_skill_ids, DROP name_only_skill_ids;
DROP TABLE member_skills;

ALTER TABLE memberships
    ADD weekly_hours_target double precision NOT NULL DEFAULT 0 CHECK (weekly_hours_target BETWEEN 0 AND 168),
    ADD fixed_days integer[] NOT NULL DEFAULT '{}' CHECK (fixed_days <@ '{0,1,2,3,4,5,6}');

UPDATE memberships SET
    weekly_hours_target = (terms -> -1 ->> 'weeklyHoursTarget')::float8,
    fixed_days = ARRAY(SELECT jsonb_array_elements_text(terms -> -1 -> 'fixedDays')::integer);

UPDATE membership_links SET
    joined_row = (joined_row - ARRAY['terms', 'shift_limits', 'rules']) || jsonb_build_object(
        'weekly_hours_target', joined_row #> '{terms,-1,weeklyHoursTarget}', 'fixed_days', joined_row #> '{terms,-1,fixedDays}'
    ),
    name_only_row = (name_only_row - ARRAY['terms', 'shift_limits', 'rules']) || jsonb_build_object(
        'weekly_hours_target', name_only_row #> '{terms,-1,weeklyHoursTarget}', 'fixed_days', name_only_row #> '{terms,-1,fixedDays}'
    );

ALTER TABLE memberships DROP terms, DROP shift_limits, DROP rules, DROP start_date, DROP end_date, DROP left_on, DROP phone;
