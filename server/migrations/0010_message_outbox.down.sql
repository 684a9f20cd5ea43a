ALTER TABLE users DROP uses_12_hour_clock;
ALTER TABLE notifications DROP subject_id, DROP push_due_at, DROP push_attempt_count;

-- Version 1.0.0 resolves no placeholders: it shows no year, and 24-hour times.
UPDATE notifications SET
    title = regexp_replace(title, '\u0002\d{4}\u0003|[\u0002\u0003]', '', 'g'),
    body = regexp_replace(body, '\u0002\d{4}\u0003|[\u0002\u0003]', '', 'g');

DELETE FROM notifications WHERE kind IN ('member_joined', 'member_removed');
ALTER TABLE notifications ADD CONSTRAINT notifications_kind_check CHECK (kind IN (
    'roster_published', 'acknowledgment_reminder', 'leave_requested', 'leave_decided', 'member_left', 'shift_request'
));
