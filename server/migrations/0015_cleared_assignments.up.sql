-- The assignments that the end of a membership took out of a working copy. They return with the member
-- until that working copy is published.
CREATE TABLE cleared_assignments (
    membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    date          date NOT NULL,
    roster_id     uuid NOT NULL REFERENCES rosters ON DELETE CASCADE,
    shift_type_id uuid NOT NULL,
    details       jsonb,
    PRIMARY KEY (membership_id, date)
);
CREATE INDEX cleared_assignments_roster ON cleared_assignments (roster_id);

-- For memberships that have already ended, the latest versions are the only record.
INSERT INTO cleared_assignments (membership_id, date, roster_id, shift_type_id)
SELECT m.id, shift.date, r.id, shift."shiftTypeId"
FROM rosters r
JOIN publications p ON p.roster_id = r.id AND p.version = r.version
CROSS JOIN json_to_recordset(p.snapshot -> 'assignments') AS shift ("membershipId" uuid, date date, "shiftTypeId" uuid)
JOIN memberships m ON m.id = shift."membershipId" AND NOT m.active
WHERE r.status = 'draft' AND NOT EXISTS (SELECT FROM assignments a WHERE a.membership_id = m.id AND a.date = shift.date);

-- Answers whether a member ever had a published shift.
CREATE INDEX publications_assigned_memberships ON publications USING gin (assigned_membership_ids) WITH (fastupdate = off);
