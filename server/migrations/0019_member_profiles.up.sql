ALTER TABLE memberships
    -- The API's Member.terms: the hours target, fixed days and rate from each effective date on.
    ADD terms jsonb NOT NULL DEFAULT '[{"effectiveDate": null, "weeklyHoursTarget": 0, "fixedDays": [], "hourlyRate": null}]',
    -- The API's Member.shiftLimits.
    ADD shift_limits jsonb NOT NULL DEFAULT '[]',
    -- Overrides of teams.rules. A rule that is null is off.
    ADD rules jsonb NOT NULL DEFAULT '{}',
    ADD start_date date,
    ADD end_date date,
    -- The day on which the membership last became inactive. NULL while active.
    ADD left_on date,
    ADD phone text CHECK (char_length(phone) BETWEEN 3 AND 40),
    ADD CONSTRAINT memberships_dates_ordered CHECK (start_date <= end_date);

-- Version 1.0.0 did not record the day, but it cleared every shift that had not started by then.
UPDATE memberships m SET left_on = GREATEST(joined_on, (SELECT max(date) FROM assignments WHERE membership_id = m.id))
WHERE NOT active;

CREATE FUNCTION pg_temp.build_terms(membership jsonb) RETURNS jsonb LANGUAGE sql AS $$
    SELECT jsonb_build_array(jsonb_build_object(
        'effectiveDate', NULL, 'weeklyHoursTarget', membership -> 'weekly_hours_target',
        'fixedDays', membership -> 'fixed_days', 'hourlyRate', NULL
    ))
$$;

UPDATE memberships m SET terms = pg_temp.build_terms(to_jsonb(m));

UPDATE membership_links SET
    joined_row = joined_row || '{"shift_limits": [], "rules": {}}' || jsonb_build_object('terms', pg_temp.build_terms(joined_row)),
    name_only_row = name_only_row || '{"shift_limits": [], "rules": {}}' || jsonb_build_object('terms', pg_temp.build_terms(name_only_row));

DROP FUNCTION pg_temp.build_terms;

ALTER TABLE memberships DROP weekly_hours_target, DROP fixed_days;

CREATE TABLE member_skills (
    team_id       uuid NOT NULL,
    membership_id uuid NOT NULL,
    skill_id      uuid NOT NULL,
    PRIMARY KEY (membership_id, skill_id),
    CONSTRAINT member_skills_membership_fkey FOREIGN KEY (team_id, membership_id) REFERENCES memberships (team_id, id) ON DELETE CASCADE,
    CONSTRAINT member_skills_skill_fkey FOREIGN KEY (team_id, skill_id) REFERENCES skills (team_id, id) ON DELETE CASCADE
);
CREATE INDEX ON member_skills (team_id, skill_id);

-- The skills that the two members had before the link. Unlinking skips those that have been deleted.
ALTER TABLE membership_links
    ADD joined_skill_ids uuid[] NOT NULL DEFAULT '{}',
    ADD name_only_skill_ids uuid[] NOT NULL DEFAULT '{}';
