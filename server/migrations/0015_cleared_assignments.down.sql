DROP INDEX publications_assigned_memberships;
DROP TABLE cleared_assignments;
