DROP TABLE shift_request_actions;

ALTER TABLE shift_requests
    DROP COLUMN is_pending,
    DROP COLUMN is_nobody_free,
    DROP COLUMN holder_id,
    DROP COLUMN swap_holder_id,
    DROP COLUMN lapse_reason,
    DROP COLUMN lapse_member_id,
    DROP CONSTRAINT shift_requests_status_check;
ALTER TABLE shift_requests
    ADD CONSTRAINT shift_requests_status_check
        CHECK (status IN ('open', 'accepted', 'approved', 'completed', 'declined', 'withdrawn', 'lapsed')),
    ADD COLUMN is_pending boolean NOT NULL GENERATED ALWAYS AS (status IN ('open', 'accepted', 'approved')) STORED;

CREATE INDEX shift_requests_pending_roster ON shift_requests (roster_id) WHERE is_pending;
CREATE INDEX shift_requests_pending_start ON shift_requests (starts_at) WHERE is_pending;
