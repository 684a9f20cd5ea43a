-- Each fixed day counts the weekly target ÷ the fixed days. With no fixed days, the first five of every seven
-- days count a fifth of it. The result is null if the member has no target on any of the dates.
CREATE FUNCTION get_default_leave_hours(membership_id uuid, first_date date, last_date date) RETURNS numeric
LANGUAGE sql STABLE AS $$
    SELECT round(sum(CASE
        WHEN cardinality(term."fixedDays") = 0 AND day_index % 7 < 5 THEN term."weeklyHoursTarget" / 5
        WHEN extract(dow FROM first_date + day_index) = ANY (term."fixedDays")
            THEN term."weeklyHoursTarget" / cardinality(term."fixedDays")
        ELSE 0
    END), 2)
    FROM memberships m, generate_series(0, last_date - first_date) day_index, LATERAL (
        SELECT * FROM jsonb_to_recordset(m.terms) AS ("effectiveDate" date, "weeklyHoursTarget" numeric, "fixedDays" integer[])
        WHERE "effectiveDate" IS NULL OR "effectiveDate" <= first_date + day_index
        ORDER BY "effectiveDate" DESC NULLS LAST LIMIT 1
    ) term
    WHERE m.id = membership_id
    HAVING max(term."weeklyHoursTarget") > 0
$$;

ALTER TABLE leave_entries
    -- Null until the member has an hours target.
    ADD hours numeric(7, 2) CHECK (hours >= 0),
    ADD has_custom_hours boolean NOT NULL DEFAULT false;

UPDATE leave_entries SET hours = get_default_leave_hours(membership_id, start_date, end_date);
