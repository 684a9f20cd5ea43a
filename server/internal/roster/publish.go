package roster

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/notification"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

// PublishHook runs in the transaction that creates a version, and lets a package that imports roster
// react to it. The body of each message that it returns is added to that user's publish message.
type PublishHook func(
	ctx context.Context, tx pgx.Tx, rosterID uuid.UUID, snapshot model.Snapshot, changes []model.ShiftChange, now time.Time,
) ([]notification.Message, error)

// Publish stores the reviewed revision as the next version, with a message to each member of staff.
// If that revision is already published, it returns the publication and changes nothing.
func (s *Service) Publish(ctx context.Context, userID, rosterID uuid.UUID, expectedRevision int) (model.PublishResult, error) {
	rosterBeforeLock, err := getRosterRow(ctx, s.pool, rosterID)
	if err != nil {
		return model.PublishResult{}, err
	}
	var publication model.Publication
	outcome, err := team.CommitLocked(ctx, s.teams, userID, rosterBeforeLock.TeamID, team.ManagersOnly, func(tx pgx.Tx, access team.Access) error {
		version, err := s.publishRevision(ctx, tx, access, rosterID, expectedRevision)
		if err != nil {
			return err
		}
		publication, err = loadPublication(ctx, tx, access.MembershipID, rosterID, version)
		return err
	})
	return model.PublishResult{Publication: publication, PushFailed: outcome.PushFailed}, err
}

// publishRevision returns the latest version, after creating it unless it already holds expectedRevision.
func (s *Service) publishRevision(ctx context.Context, tx pgx.Tx, access team.Access, rosterID uuid.UUID, expectedRevision int) (int, error) {
	roster, err := getRosterRow(ctx, tx, rosterID)
	if err != nil {
		return 0, err
	}
	isRepeat, err := postgres.QueryValue[bool](ctx, tx,
		`SELECT EXISTS (SELECT FROM publications WHERE roster_id = $1 AND version = $2 AND revision = $3)`,
		roster.ID, roster.Version, expectedRevision)
	switch {
	case err != nil || isRepeat:
		return roster.Version, err
	case expectedRevision != roster.Revision:
		return 0, apperror.New(model.ErrorCodeStaleRevision,
			"expectedRevision is %d, but the roster's revision is %d", expectedRevision, roster.Revision)
	case roster.Status == model.RosterStatusPublished:
		return roster.Version, nil
	}
	result, err := compareWithPublished(ctx, tx, access, roster)
	if err != nil {
		return 0, err
	}
	if roster.Version > 0 && countChanges(result.changes) == 0 {
		// Every shift that a Setup edit changed has started since.
		return roster.Version, nil
	}
	if roster.Version == 0 && len(result.workingCopy.Assignments) == 0 {
		return 0, apperror.New(model.ErrorCodeEmptyRoster, "roster %s has no assignments for its first version", roster.ID)
	}
	if err := deleteClearedAssignments(ctx, tx, roster.ID); err != nil {
		return 0, err
	}
	return roster.Version + 1, s.storeVersion(ctx, tx, access, roster, result)
}

// storeVersion stores result.workingCopy as the next version, with the messages that announce result.changes.
func (s *Service) storeVersion(ctx context.Context, tx pgx.Tx, access team.Access, roster rosterRow, result comparison) error {
	if err := consumeQuota(ctx, tx, access); err != nil {
		return err
	}
	if err := checkLeaveConflicts(ctx, tx, roster.TeamID, result.workingCopy); err != nil {
		return err
	}
	if err := insertPublication(ctx, tx, access, roster.ID, result.workingCopy); err != nil {
		return fmt.Errorf("insert version %d of roster %s: %w", roster.Version+1, roster.ID, err)
	}
	hookMessages, err := s.publishHook(ctx, tx, roster.ID, result.workingCopy, result.changes.ShiftChanges, access.Now)
	if err != nil {
		return fmt.Errorf("run publish hook for roster %s: %w", roster.ID, err)
	}
	members, err := postgres.QueryAll[model.Member](ctx, tx,
		`SELECT id, team_id, user_id, role FROM memberships WHERE team_id = $1 AND active AND user_id <> $2`,
		roster.TeamID, access.UserID)
	if err != nil {
		return fmt.Errorf("list members with an account in team %s: %w", roster.TeamID, err)
	}
	messages := append(buildPublishMessages(members, roster.ID, roster.Version+1, result, access.Today()), hookMessages...)
	return notification.Store(ctx, tx, access.Now, mergeMessagesByUser(messages))
}

// consumeQuota counts one publish, or returns quota_exceeded. The team's lock makes the check and the
// increment atomic, and a later error rolls the increment back.
func consumeQuota(ctx context.Context, tx pgx.Tx, access team.Access) error {
	quota, err := team.GetQuota(ctx, tx, access)
	if err != nil {
		return err
	}
	if quota.Limit != nil && quota.UsedCount >= *quota.Limit {
		return apperror.New(model.ErrorCodeQuotaExceeded, "the publish limit of %d for month %s is used", *quota.Limit, quota.Month)
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO publish_usage (team_id, month, publish_count) VALUES ($1, $2, 1)
		ON CONFLICT (team_id, month) DO UPDATE SET publish_count = publish_usage.publish_count + 1`,
		access.TeamID, quota.Month)
	return err
}

func insertPublication(ctx context.Context, tx pgx.Tx, access team.Access, rosterID uuid.UUID, snapshot model.Snapshot) error {
	var assignedMembershipIDs []uuid.UUID
	for _, assignment := range snapshot.Assignments {
		assignedMembershipIDs = append(assignedMembershipIDs, assignment.MembershipID)
	}
	_, err := tx.Exec(ctx, `
		WITH r AS (
			UPDATE rosters SET version = version + 1, status = 'published', change_count = 0, has_setup_edit = false
			WHERE id = $1 RETURNING *
		)
		INSERT INTO publications (team_id, roster_id, version, revision, published_at, published_by, snapshot, assigned_membership_ids)
		SELECT r.team_id, r.id, r.version, r.revision, $2, $3, $4, ARRAY(SELECT DISTINCT unnest($5::uuid[]))
		FROM r`, rosterID, access.Now, access.UserID, snapshot, assignedMembershipIDs)
	return err
}
