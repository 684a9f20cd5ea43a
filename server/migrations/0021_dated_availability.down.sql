DROP TABLE date_availability;
ALTER TABLE availability_ranges DROP start_date, DROP end_date;
