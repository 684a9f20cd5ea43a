DROP TABLE leave_entries, availability_ranges;
