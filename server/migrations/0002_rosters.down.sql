DROP TABLE membership_links, acknowledgments, publications, day_notes, assignments, rosters;
