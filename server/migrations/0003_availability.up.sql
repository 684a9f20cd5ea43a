CREATE TABLE availability_ranges (
    id            uuid PRIMARY KEY,
    team_id       uuid NOT NULL,
    membership_id uuid NOT NULL,
    weekday       integer NOT NULL CHECK (weekday BETWEEN 0 AND 6),
    from_time     clock_time NOT NULL,
    -- to_time <= from_time runs past midnight.
    to_time       clock_time NOT NULL,
    kind          text NOT NULL CHECK (kind IN ('unavailable', 'preferred')),
    FOREIGN KEY (team_id, membership_id) REFERENCES memberships (team_id, id) ON DELETE CASCADE
);

CREATE INDEX availability_ranges_team ON availability_ranges (team_id);
CREATE INDEX availability_ranges_membership ON availability_ranges (membership_id);

CREATE TABLE leave_entries (
    id            uuid PRIMARY KEY,
    team_id       uuid NOT NULL,
    membership_id uuid NOT NULL,
    start_date    date NOT NULL,
    -- Inclusive.
    end_date      date NOT NULL,
    type          text NOT NULL CHECK (type IN ('annual', 'sick', 'other')),
    status        text NOT NULL CHECK (status IN ('requested', 'approved', 'declined')),
    CHECK (end_date >= start_date),
    FOREIGN KEY (team_id, membership_id) REFERENCES memberships (team_id, id) ON DELETE CASCADE
);

CREATE INDEX leave_entries_team ON leave_entries (team_id, end_date);
-- Covers the whole foreign key, so that its cascade does not also scan leave_entries_team for each member.
CREATE INDEX leave_entries_membership ON leave_entries (membership_id, team_id);
