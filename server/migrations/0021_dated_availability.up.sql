ALTER TABLE availability_ranges
    ADD start_date date,
    -- Inclusive.
    ADD end_date date,
    ADD CHECK (end_date >= start_date);

CREATE TABLE date_availability (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Of a member's rows for one date, which a link can bring together, the highest applies.
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    team_id         uuid NOT NULL,
    membership_id   uuid NOT NULL,
    date            date NOT NULL,
    kind            text NOT NULL CHECK (kind IN ('unavailable', 'undesired', 'preferred')),
    -- Empty means any shift.
    shift_type_ids  uuid[] NOT NULL,
    FOREIGN KEY (team_id, membership_id) REFERENCES memberships (team_id, id) ON DELETE CASCADE
);

CREATE INDEX date_availability_team ON date_availability (team_id, date);
CREATE INDEX date_availability_membership ON date_availability (membership_id, team_id, date);
