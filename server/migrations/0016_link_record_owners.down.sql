ALTER TABLE membership_links ADD name_only_record_ids uuid[];

UPDATE membership_links l SET name_only_record_ids = ARRAY(
    SELECT id FROM availability_ranges WHERE membership_id = l.membership_id
    UNION SELECT id FROM leave_entries WHERE membership_id = l.membership_id
    EXCEPT SELECT unnest(l.account_record_ids)
);

ALTER TABLE membership_links ALTER name_only_record_ids SET NOT NULL, DROP account_record_ids, DROP name_only_request_ids;
