-- NotificationKind in the contract is the one list of kinds.
ALTER TABLE notifications DROP CONSTRAINT notifications_kind_check;

ALTER TABLE notifications
    -- The record, such as a shift request, that the message is about.
    ADD subject_id uuid,
    -- The time of the next push attempt. NULL once the push is sent or abandoned.
    ADD push_due_at timestamptz,
    ADD push_attempt_count integer NOT NULL DEFAULT 0;

CREATE INDEX notifications_subject_id ON notifications (subject_id) WHERE subject_id IS NOT NULL;
CREATE INDEX notifications_push_due ON notifications (push_attempt_count, push_due_at) WHERE push_due_at IS NOT NULL;

ALTER TABLE users ADD uses_12_hour_clock boolean NOT NULL DEFAULT false;
