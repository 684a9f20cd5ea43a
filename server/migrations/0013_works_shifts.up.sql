ALTER TABLE memberships
    ADD works_shifts boolean NOT NULL DEFAULT true,
    -- Whether rosters in which the member has no shift omit their row.
    ADD row_hidden boolean NOT NULL DEFAULT false,
    ADD CONSTRAINT memberships_staff_work_shifts CHECK (works_shifts OR role = 'manager'),
    ADD CONSTRAINT memberships_hidden_row_works_no_shifts CHECK (NOT (row_hidden AND works_shifts));

UPDATE memberships SET works_shifts = false WHERE role = 'manager' AND weekly_hours_target = 0;

UPDATE membership_links SET joined_row = joined_row || jsonb_build_object(
    'works_shifts', joined_row ->> 'role' = 'staff' OR (joined_row ->> 'weekly_hours_target')::float8 > 0
);
