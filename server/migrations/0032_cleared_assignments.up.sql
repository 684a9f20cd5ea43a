-- The assignments that the end of a membership took out of a working copy. They return with the member
-- while the roster is still at roster_version.
CREATE TABLE cleared_assignments (
    membership_id  uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    roster_version integer NOT NULL,
    -- The row of assignments.
    assignment_row jsonb NOT NULL
);

CREATE INDEX cleared_assignments_membership ON cleared_assignments (membership_id);

-- For memberships that have already ended, the latest versions are the only record.
INSERT INTO cleared_assignments (membership_id, roster_version, assignment_row)
SELECT m.id, r.version, jsonb_build_object(
    'team_id', r.team_id, 'roster_id', r.id, 'membership_id', m.id, 'date', shift.date, 'shift_type_id', shift."shiftTypeId"
)
FROM rosters r
JOIN publications p ON p.roster_id = r.id AND p.version = r.version
CROSS JOIN json_to_recordset(p.snapshot -> 'assignments') AS shift ("membershipId" uuid, date date, "shiftTypeId" uuid)
JOIN memberships m ON m.id = shift."membershipId" AND NOT m.active
WHERE r.status = 'draft' AND NOT EXISTS (SELECT FROM assignments a WHERE a.membership_id = m.id AND a.date = shift.date);

-- Answers whether a member ever had a published shift.
CREATE INDEX publications_assigned_memberships ON publications USING gin (assigned_membership_ids) WITH (fastupdate = off);
