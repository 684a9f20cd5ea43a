package roster

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/model"
	"evenrota/internal/team"
)

// PublishChanges stores the latest version plus changes as the next version. The working copy must
// already hold changes; its other edits stay unpublished. tx holds the team's lock for a manager.
func (s *Service) PublishChanges(ctx context.Context, tx pgx.Tx, access team.Access, rosterID uuid.UUID, changes []model.AssignmentChange) error {
	// The version gets a revision that no client ever reads. Publish would otherwise mistake it for the
	// publication of the working copy that has that revision.
	if _, err := tx.Exec(ctx, `UPDATE rosters SET revision = revision + 1 WHERE id = $1`, rosterID); err != nil {
		return fmt.Errorf("increment the revision of roster %s: %w", rosterID, err)
	}
	roster, err := getRosterRow(ctx, tx, rosterID)
	if err != nil {
		return err
	}
	published, err := loadSnapshot(ctx, tx, roster.ID, roster.Version)
	if err != nil {
		return err
	}
	workingCopy, err := buildSnapshot(ctx, tx, roster, access.TimeZone)
	if err != nil {
		return err
	}
	next := addAssignedMembers(ApplyToSnapshot(published, changes), workingCopy.Members)
	if err := s.storeVersion(ctx, tx, access, roster, comparison{next, compareSnapshots(published, next)}); err != nil {
		return err
	}
	roster.Version++
	_, err = recordEdit(ctx, tx, access, roster)
	return err
}

// ApplyToSnapshot returns a copy of snapshot with the new value of each change. It checks no expected value.
func ApplyToSnapshot(snapshot model.Snapshot, changes []model.AssignmentChange) model.Snapshot {
	assignments := slices.Clone(snapshot.Assignments)
	for _, change := range changes {
		assignments = slices.DeleteFunc(assignments, func(assignment model.Assignment) bool {
			return assignment.MembershipID == change.MembershipID && assignment.Date == change.Date
		})
		if change.ShiftTypeID != nil {
			assignments = append(assignments, model.Assignment{
				MembershipID: change.MembershipID, Date: change.Date, ShiftTypeID: *change.ShiftTypeID, Details: change.Details,
			})
		}
	}
	slices.SortFunc(assignments, func(a, b model.Assignment) int {
		return cmp.Or(a.Date.Compare(b.Date), model.CompareIDs(a.MembershipID, b.MembershipID))
	})
	snapshot.Assignments = assignments
	return snapshot
}

// addAssignedMembers returns a copy of snapshot that lists each of members who has an assignment in it,
// such as one who joined the team after the snapshot was published.
func addAssignedMembers(snapshot model.Snapshot, members []model.SnapshotMember) model.Snapshot {
	snapshot.Members = slices.Clone(snapshot.Members)
	for _, member := range members {
		isListed := slices.ContainsFunc(snapshot.Members, func(listed model.SnapshotMember) bool { return listed.ID == member.ID })
		if !isListed && len(FilterByMember(snapshot, member.ID).Assignments) > 0 {
			snapshot.Members = append(snapshot.Members, member)
		}
	}
	return snapshot
}
