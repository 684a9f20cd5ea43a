DROP TABLE memberships, patterns, shift_types, publish_usage, failed_joins, teams, sign_in_codes, sessions, users;
DROP DOMAIN clock_time;
