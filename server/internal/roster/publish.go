package roster

import (
	"context"
	"errors"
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
type PublishHook func(ctx context.Context, tx pgx.Tx, rosterID uuid.UUID, snapshot model.Snapshot, now time.Time) ([]notification.Message, error)

// Publish stores the reviewed revision as the next version, and notifies staff after the commit.
// If that revision is already published, it returns the publication and changes nothing.
func (s *Service) Publish(ctx context.Context, userID, rosterID uuid.UUID, expectedRevision int) (model.PublishResult, error) {
	var messages []notification.Message
	publication, err := runRosterWrite(ctx, s, userID, rosterID, func(tx pgx.Tx, access team.Access) (model.Publication, error) {
		roster, err := getRosterRow(ctx, tx, rosterID)
		if err != nil {
			return model.Publication{}, err
		}
		version, err := resolveVersion(ctx, tx, roster, expectedRevision)
		if err != nil {
			return model.Publication{}, err
		}
		if version > roster.Version {
			if messages, err = s.createVersion(ctx, tx, access, roster); err != nil {
				return model.Publication{}, err
			}
		}
		return loadPublication(ctx, tx, access.MembershipID, rosterID, version)
	})
	if err != nil {
		return model.PublishResult{}, err
	}
	return model.PublishResult{Publication: publication, PushFailed: !notification.Deliver(ctx, s.pushSender, messages)}, nil
}

// resolveVersion returns the version that holds expectedRevision: an existing one, or the next.
func resolveVersion(ctx context.Context, tx pgx.Tx, roster rosterRow, expectedRevision int) (int, error) {
	version, err := postgres.QueryValue[int](ctx, tx,
		`SELECT version FROM publications WHERE roster_id = $1 AND revision = $2`, roster.ID, expectedRevision)
	switch {
	case !errors.Is(err, pgx.ErrNoRows):
		return version, err
	case expectedRevision != roster.Revision:
		return 0, apperror.New(model.ErrorCodeStaleRevision,
			"expectedRevision is %d, but the roster's revision is %d", expectedRevision, roster.Revision)
	case roster.Status == model.RosterStatusPublished:
		return roster.Version, nil
	default:
		return roster.Version + 1, nil
	}
}

// createVersion stores the working copy as the next version and returns the messages that announce it.
func (s *Service) createVersion(ctx context.Context, tx pgx.Tx, access team.Access, roster rosterRow) ([]notification.Message, error) {
	if err := consumeQuota(ctx, tx, access); err != nil {
		return nil, err
	}
	result, err := compareWithPublished(ctx, tx, access, roster)
	if err != nil {
		return nil, err
	}
	if err := checkLeaveConflicts(ctx, tx, roster.TeamID, result.workingCopy); err != nil {
		return nil, err
	}
	if err := insertPublication(ctx, tx, access, roster.ID, result.workingCopy); err != nil {
		return nil, fmt.Errorf("insert publication: %w", err)
	}
	hookMessages, err := s.publishHook(ctx, tx, roster.ID, result.workingCopy, access.Now)
	if err != nil {
		return nil, fmt.Errorf("run publish hook: %w", err)
	}
	members, err := postgres.QueryAll[model.Member](ctx, tx,
		`SELECT id, team_id, user_id, role FROM memberships WHERE team_id = $1 AND active AND user_id <> $2`,
		roster.TeamID, access.UserID)
	if err != nil {
		return nil, fmt.Errorf("list members with an account: %w", err)
	}
	return mergeMessagesByUser(append(buildPublishMessages(members, roster.Version+1, result), hookMessages...)), nil
}

// consumeQuota counts one publish, or returns quota_exceeded. The team's lock makes the check and the
// increment atomic, and a later refusal rolls the increment back.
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
	_, err := tx.Exec(ctx, `
		WITH r AS (
			UPDATE rosters SET version = version + 1, status = 'published', change_count = 0, has_setup_edit = false
			WHERE id = $1 RETURNING *
		)
		INSERT INTO publications (team_id, roster_id, version, revision, published_at, published_by, snapshot, assigned_membership_ids)
		SELECT r.team_id, r.id, r.version, r.revision, $2, $3, $4,
			ARRAY(SELECT DISTINCT membership_id FROM assignments WHERE roster_id = r.id)
		FROM r`, rosterID, access.Now, access.UserID, snapshot)
	return err
}
