ALTER TABLE users DROP uses_12_hour_clock;

ALTER TABLE notifications DROP subject_id, DROP push_due_at, DROP push_attempt_count;

ALTER TABLE notifications ADD CONSTRAINT notifications_kind_check CHECK (kind IN (
    'roster_published', 'acknowledgment_reminder', 'leave_requested', 'leave_decided', 'member_left', 'shift_request'
)) NOT VALID;
