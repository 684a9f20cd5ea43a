CREATE TABLE shift_requests (
    id           uuid PRIMARY KEY,
    team_id      uuid NOT NULL,
    roster_id    uuid NOT NULL,
    kind         text NOT NULL CHECK (kind IN ('offer', 'swap', 'claim')),
    status       text NOT NULL
        CHECK (status IN ('open', 'accepted', 'approved', 'completed', 'declined', 'withdrawn', 'lapsed')),
    is_pending   boolean NOT NULL GENERATED ALWAYS AS (status IN ('open', 'accepted', 'approved')) STORED,
    requester_id uuid NOT NULL,
    -- The other side of a swap, or the taker of an offer.
    colleague_id uuid CHECK (colleague_id <> requester_id),
    date         date NOT NULL,
    -- shift and swap_shift are ShiftSummary values copied from the published snapshot.
    shift        jsonb NOT NULL,
    swap_date    date,
    swap_shift   jsonb,
    -- The start of the earliest shift, at which a pending request lapses.
    starts_at    timestamptz NOT NULL,
    created_at   timestamptz NOT NULL,
    updated_at   timestamptz NOT NULL,
    CONSTRAINT shift_requests_columns_match_kind CHECK (CASE kind
        WHEN 'offer' THEN num_nonnulls(swap_date, swap_shift) = 0
        WHEN 'swap' THEN num_nulls(colleague_id, swap_date, swap_shift) = 0
        WHEN 'claim' THEN num_nonnulls(colleague_id, swap_date, swap_shift) = 0
    END),
    FOREIGN KEY (team_id, roster_id) REFERENCES rosters (team_id, id) ON DELETE CASCADE,
    FOREIGN KEY (team_id, requester_id) REFERENCES memberships (team_id, id) ON DELETE CASCADE,
    FOREIGN KEY (team_id, colleague_id) REFERENCES memberships (team_id, id) ON DELETE CASCADE
);

CREATE INDEX shift_requests_team ON shift_requests (team_id, updated_at);
CREATE INDEX shift_requests_pending_roster ON shift_requests (roster_id) WHERE is_pending;
CREATE INDEX shift_requests_pending_start ON shift_requests (starts_at) WHERE is_pending;
