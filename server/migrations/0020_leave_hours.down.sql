ALTER TABLE leave_entries DROP hours, DROP has_custom_hours;
DROP FUNCTION get_default_leave_hours;
