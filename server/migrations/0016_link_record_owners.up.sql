ALTER TABLE membership_links
    -- The availability ranges and leave entries that the account had before the link, or has entered itself since.
    ADD account_record_ids uuid[] NOT NULL DEFAULT '{}',
    -- The shift requests that the name-only member had before the link, through an account that was deleted.
    ADD name_only_request_ids uuid[] NOT NULL DEFAULT '{}';

-- Who entered an existing record is unknown, so all that came with or after the link count as the account's.
UPDATE membership_links l SET
    account_record_ids = ARRAY(
        SELECT id FROM availability_ranges WHERE membership_id = l.membership_id
        UNION SELECT id FROM leave_entries WHERE membership_id = l.membership_id
        EXCEPT SELECT unnest(l.name_only_record_ids)
    ),
    name_only_request_ids = ARRAY(
        SELECT r.id FROM shift_requests r JOIN users u ON u.id = l.user_id
        WHERE l.membership_id IN (r.requester_id, r.colleague_id) AND r.updated_at < u.created_at
    );

ALTER TABLE membership_links DROP name_only_record_ids;
