ALTER TABLE memberships DROP works_shifts, DROP row_hidden;

UPDATE membership_links SET joined_row = joined_row - 'works_shifts';
