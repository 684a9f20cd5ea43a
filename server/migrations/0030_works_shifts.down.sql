ALTER TABLE memberships DROP works_shifts, DROP row_hidden;
