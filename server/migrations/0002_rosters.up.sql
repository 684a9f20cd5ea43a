-- btree_gist is a trusted extension: the database's owner can install it without being a superuser.
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE rosters (
    id             uuid PRIMARY KEY,
    team_id        uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    start_date     date NOT NULL,
    weeks          integer NOT NULL CHECK (weeks BETWEEN 1 AND 4),
    end_date       date NOT NULL GENERATED ALWAYS AS (start_date + weeks * 7 - 1) STORED,
    status         text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'published')),
    version        integer NOT NULL DEFAULT 0 CHECK (version >= 0),
    revision       integer NOT NULL DEFAULT 0 CHECK (revision >= 0),
    -- The number of differences from the latest publication.
    change_count   integer NOT NULL DEFAULT 0 CHECK (change_count >= 0),
    -- Whether an unpublished shift type or time zone edit was made before the roster ended.
    has_setup_edit boolean NOT NULL DEFAULT false,
    UNIQUE (team_id, id),
    CONSTRAINT rosters_published_has_version CHECK (status = 'draft' OR version > 0),
    CONSTRAINT rosters_no_overlap
        EXCLUDE USING gist (team_id WITH =, daterange(start_date, end_date, '[]') WITH &&)
);

CREATE INDEX rosters_team_end_date ON rosters (team_id, end_date);

-- The working copies. The primary key allows one shift for a member on a date.
CREATE TABLE assignments (
    team_id       uuid NOT NULL,
    roster_id     uuid NOT NULL,
    membership_id uuid NOT NULL,
    date          date NOT NULL,
    shift_type_id uuid NOT NULL,
    PRIMARY KEY (membership_id, date),
    FOREIGN KEY (team_id, roster_id) REFERENCES rosters (team_id, id) ON DELETE CASCADE,
    FOREIGN KEY (team_id, membership_id) REFERENCES memberships (team_id, id) ON DELETE CASCADE,
    FOREIGN KEY (team_id, shift_type_id) REFERENCES shift_types (team_id, id) ON DELETE CASCADE
);

-- One index for each foreign key. None starts with team_id: the planner would combine it with these, and
-- deleting a team would scan all its entries once for each member and roster.
CREATE INDEX assignments_roster_date ON assignments (roster_id, date);
CREATE INDEX assignments_shift_type ON assignments (shift_type_id);

CREATE TABLE day_notes (
    roster_id uuid NOT NULL REFERENCES rosters ON DELETE CASCADE,
    date      date NOT NULL,
    text      text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 200),
    PRIMARY KEY (roster_id, date)
);

CREATE TABLE publications (
    id                      uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id                 uuid NOT NULL,
    roster_id               uuid NOT NULL,
    version                 integer NOT NULL CHECK (version > 0),
    revision                integer NOT NULL,
    published_at            timestamptz NOT NULL,
    published_by            uuid REFERENCES users ON DELETE SET NULL,
    reminded_at             timestamptz,
    -- The members who have a shift in the snapshot.
    assigned_membership_ids uuid[] NOT NULL,
    -- json, not jsonb: the stored text is sent to clients as it is.
    snapshot                json NOT NULL,
    UNIQUE (team_id, id),
    UNIQUE (roster_id, version),
    -- With roster_id first, the planner would use this index to find a version, and read all of the roster's.
    UNIQUE (revision, roster_id),
    FOREIGN KEY (team_id, roster_id) REFERENCES rosters (team_id, id) ON DELETE CASCADE
);

CREATE INDEX publications_published_by ON publications (published_by);

CREATE TABLE acknowledgments (
    team_id         uuid NOT NULL,
    publication_id  uuid NOT NULL,
    membership_id   uuid NOT NULL,
    acknowledged_at timestamptz NOT NULL,
    PRIMARY KEY (publication_id, membership_id),
    FOREIGN KEY (team_id, publication_id) REFERENCES publications (team_id, id) ON DELETE CASCADE,
    FOREIGN KEY (team_id, membership_id) REFERENCES memberships (team_id, id) ON DELETE CASCADE
);

CREATE INDEX acknowledgments_membership ON acknowledgments (membership_id);

-- Linking deletes the joiner's membership. This row maps its id, which snapshots may still hold, to the
-- surviving membership, and records what unlinking has to give back.
CREATE TABLE membership_links (
    joined_membership_id   uuid PRIMARY KEY,
    team_id                uuid NOT NULL,
    membership_id          uuid NOT NULL,
    user_id                uuid REFERENCES users ON DELETE SET NULL,
    -- The two rows of memberships as they were before the link.
    joined_row             jsonb NOT NULL,
    name_only_row          jsonb NOT NULL,
    moved_assignment_dates date[] NOT NULL,
    -- Ids of the availability ranges and leave entries that the name-only member had before the link.
    name_only_record_ids   uuid[] NOT NULL,
    UNIQUE (user_id, team_id),
    FOREIGN KEY (team_id, membership_id) REFERENCES memberships (team_id, id) ON DELETE CASCADE
);

CREATE INDEX membership_links_membership ON membership_links (team_id, membership_id);
