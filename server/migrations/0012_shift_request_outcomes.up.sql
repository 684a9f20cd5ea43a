-- Approval now publishes, so a request whose approval was never published awaits a manager again.
UPDATE shift_requests SET status = 'accepted' WHERE status = 'approved';

-- Dropping is_pending also drops the two partial indexes.
ALTER TABLE shift_requests DROP COLUMN is_pending, DROP CONSTRAINT shift_requests_status_check;
ALTER TABLE shift_requests
    ADD CONSTRAINT shift_requests_status_check
        CHECK (status IN ('open', 'accepted', 'completed', 'declined', 'withdrawn', 'lapsed')),
    ADD COLUMN is_pending boolean NOT NULL GENERATED ALWAYS AS (status IN ('open', 'accepted')) STORED,
    -- Whether no colleague could take an offer when it last opened.
    ADD COLUMN is_nobody_free boolean NOT NULL DEFAULT false,
    -- Who holds shift and swap_shift, or held them when the request closed.
    ADD COLUMN holder_id uuid REFERENCES memberships ON DELETE SET NULL,
    ADD COLUMN swap_holder_id uuid REFERENCES memberships ON DELETE SET NULL,
    ADD COLUMN lapse_reason text,
    -- The member whom lapse_reason concerns.
    ADD COLUMN lapse_member_id uuid REFERENCES memberships ON DELETE SET NULL;

CREATE INDEX shift_requests_pending_roster ON shift_requests (roster_id) WHERE is_pending;
CREATE INDEX shift_requests_pending_start ON shift_requests (starts_at) WHERE is_pending;
CREATE INDEX shift_requests_holder ON shift_requests (holder_id);
CREATE INDEX shift_requests_swap_holder ON shift_requests (swap_holder_id);
CREATE INDEX shift_requests_lapse_member ON shift_requests (lapse_member_id);

-- The reason and the holders of any other earlier lapse are unknown.
UPDATE shift_requests SET lapse_reason = 'shift_started' WHERE status = 'lapsed' AND updated_at = starts_at;
UPDATE shift_requests
SET holder_id = CASE WHEN kind <> 'claim' THEN requester_id END, swap_holder_id = CASE WHEN kind = 'swap' THEN colleague_id END
WHERE status NOT IN ('completed', 'lapsed') OR lapse_reason IS NOT NULL;
UPDATE shift_requests
SET holder_id = COALESCE(colleague_id, requester_id), swap_holder_id = CASE WHEN kind = 'swap' THEN requester_id END
WHERE status = 'completed';

-- One row for each request that a member made or accepted within the rate limit's window.
CREATE TABLE shift_request_actions (
    membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    acted_at      timestamptz NOT NULL
);

CREATE INDEX shift_request_actions_membership ON shift_request_actions (membership_id);
