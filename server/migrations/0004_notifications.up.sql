-- A token belongs to the session that registered it last, so signing out removes it.
CREATE TABLE push_tokens (
    token      text PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);

CREATE INDEX push_tokens_session ON push_tokens (session_id);

CREATE TABLE notifications (
    id                    uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Orders notifications that have the same created_at.
    sequence_number       bigint GENERATED ALWAYS AS IDENTITY,
    user_id               uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    team_id               uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    kind                  text NOT NULL CHECK (kind IN (
        'roster_published', 'acknowledgment_reminder', 'leave_requested', 'leave_decided', 'member_left', 'shift_request'
    )),
    title                 text NOT NULL,
    body                  text NOT NULL,
    -- The member whom a leave request is about.
    subject_membership_id uuid REFERENCES memberships ON DELETE SET NULL,
    created_at            timestamptz NOT NULL,
    read_at               timestamptz,
    -- The time of the next e-mail attempt. NULL once the e-mail is sent, skipped or abandoned.
    email_due_at          timestamptz,
    email_attempt_count   integer NOT NULL DEFAULT 0
);

CREATE INDEX notifications_user ON notifications (user_id, created_at, sequence_number);
CREATE INDEX notifications_team ON notifications (team_id);
CREATE INDEX notifications_subject ON notifications (subject_membership_id) WHERE subject_membership_id IS NOT NULL;
CREATE INDEX notifications_email_due ON notifications (email_due_at) WHERE email_due_at IS NOT NULL;
