-- One index for each foreign key. Without them, deleting a team scans all its requests twice for each
-- member and once for each roster.
CREATE INDEX shift_requests_roster ON shift_requests (roster_id);
CREATE INDEX shift_requests_requester ON shift_requests (requester_id);
CREATE INDEX shift_requests_colleague ON shift_requests (colleague_id);
