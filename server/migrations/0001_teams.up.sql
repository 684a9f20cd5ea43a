-- A wall-clock time in the team's time zone, as HH:mm.
CREATE DOMAIN clock_time AS text CHECK (VALUE ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$');

CREATE TABLE users (
    id                uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email             text NOT NULL UNIQUE,
    display_name      text NOT NULL DEFAULT '' CHECK (char_length(display_name) <= 60),
    email_when_unread boolean NOT NULL DEFAULT true,
    created_at        timestamptz NOT NULL
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- One row for each request. A row outlives its code, because the rate limits count rows.
CREATE TABLE sign_in_codes (
    id                   bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email                text NOT NULL,
    -- NULL until the e-mail has been sent.
    code_hash            bytea,
    failed_attempt_count integer NOT NULL DEFAULT 0,
    used                 boolean NOT NULL DEFAULT false,
    created_at           timestamptz NOT NULL
);
CREATE INDEX ON sign_in_codes (email);

CREATE TABLE teams (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name        text NOT NULL CHECK (char_length(name) BETWEEN 2 AND 60),
    time_zone   text NOT NULL,
    invite_code text NOT NULL UNIQUE CHECK (char_length(invite_code) = 6),
    -- The last day of Pro in time_zone. The plan is derived from it.
    pro_until   date,
    created_at  timestamptz NOT NULL
);

CREATE TABLE failed_joins (
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    attempted_at timestamptz NOT NULL
);
CREATE INDEX ON failed_joins (user_id, attempted_at);

CREATE TABLE publish_usage (
    team_id       uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    -- YYYY-MM in the team's time zone.
    month         text NOT NULL CHECK (month ~ '^[0-9]{4}-[0-9]{2}$'),
    publish_count integer NOT NULL CHECK (publish_count >= 0),
    PRIMARY KEY (team_id, month)
);

CREATE TABLE shift_types (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id         uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    name            text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
    start_time      clock_time NOT NULL,
    end_time        clock_time NOT NULL,
    colour          text NOT NULL,
    unpopular       boolean NOT NULL,
    category        text NOT NULL CHECK (category IN ('morning', 'evening', 'night', 'other')),
    -- People required on each weekday, from Sunday.
    required_counts integer[] NOT NULL CHECK (cardinality(required_counts) = 7),
    archived        boolean NOT NULL DEFAULT false,
    UNIQUE (team_id, id),
    CONSTRAINT shift_types_times_differ CHECK (start_time <> end_time)
);
CREATE UNIQUE INDEX shift_types_name_key ON shift_types (team_id, lower(name)) WHERE NOT archived;

CREATE TABLE patterns (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id     uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    name        text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
    -- A shift type id for each day; NULL is a day off.
    cycle       uuid[] NOT NULL CHECK (cardinality(cycle) BETWEEN 1 AND 84),
    anchor_date date NOT NULL,
    UNIQUE (team_id, id)
);

CREATE TABLE memberships (
    id                  uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id             uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    -- NULL for a member who was added by name, or who deleted their account.
    user_id             uuid REFERENCES users ON DELETE SET NULL,
    -- Follows users.display_name while user_id is set, and stays when the account is deleted.
    display_name        text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 60),
    -- The name that the manager entered, kept while the entry is linked to an account.
    name_before_link    text,
    role                text NOT NULL DEFAULT 'staff' CHECK (role IN ('manager', 'staff')),
    contract            text NOT NULL DEFAULT 'full_time' CHECK (contract IN ('full_time', 'part_time', 'casual')),
    weekly_hours_target double precision NOT NULL DEFAULT 0 CHECK (weekly_hours_target BETWEEN 0 AND 168),
    fixed_days          integer[] NOT NULL DEFAULT '{}' CHECK (fixed_days <@ '{0,1,2,3,4,5,6}'),
    pattern_id          uuid,
    pattern_offset_days integer NOT NULL DEFAULT 0 CHECK (pattern_offset_days >= 0),
    -- Someone who left can rejoin by invite code; someone who was removed cannot.
    status              text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'left', 'removed')),
    active              boolean NOT NULL GENERATED ALWAYS AS (status = 'active') STORED,
    joined_on           date NOT NULL,
    UNIQUE (team_id, id),
    UNIQUE (user_id, team_id),
    CONSTRAINT memberships_pattern_fkey FOREIGN KEY (team_id, pattern_id) REFERENCES patterns (team_id, id),
    CONSTRAINT memberships_manager_has_account CHECK (role = 'staff' OR status <> 'active' OR user_id IS NOT NULL)
);
