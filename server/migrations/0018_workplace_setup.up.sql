CREATE TABLE skills (
    id       uuid PRIMARY KEY,
    team_id  uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    name     text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
    position integer NOT NULL,
    UNIQUE (team_id, id)
);
CREATE UNIQUE INDEX skills_name_key ON skills (team_id, lower(name));

-- The working rules, by their names in the API. A rule that is null is off.
ALTER TABLE teams ADD COLUMN rules jsonb NOT NULL DEFAULT '{
    "minRestHours": 11,
    "minRestHoursAfterNights": 46,
    "maxConsecutiveDays": 6,
    "maxConsecutiveNights": 4,
    "maxHoursInSevenDays": 60,
    "maxShiftHours": null,
    "maxWeekendsInFour": null,
    "minConsecutiveDays": null,
    "minConsecutiveDaysOff": null
}';

CREATE TABLE special_dates (
    team_id           uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    date              date NOT NULL,
    name              text NOT NULL CHECK (char_length(name) <= 60),
    is_public_holiday boolean NOT NULL,
    PRIMARY KEY (team_id, date)
);

-- A shift type without a row needs the people of that weekday.
CREATE TABLE special_date_counts (
    team_id       uuid NOT NULL,
    date          date NOT NULL,
    shift_type_id uuid NOT NULL,
    count         integer NOT NULL CHECK (count BETWEEN 0 AND 200),
    PRIMARY KEY (team_id, date, shift_type_id),
    FOREIGN KEY (team_id, date) REFERENCES special_dates ON DELETE CASCADE,
    FOREIGN KEY (team_id, shift_type_id) REFERENCES shift_types (team_id, id) ON DELETE CASCADE
);
CREATE INDEX ON special_date_counts (shift_type_id);
