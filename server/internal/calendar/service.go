// Package calendar serves each member's published shifts as an iCalendar feed at a secret address.
package calendar

import (
	"context"
	"crypto/rand"
	"fmt"
	"regexp"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/clock"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/roster"
	"evenrota/internal/team"
)

// historyDays is how long a roster stays in the feed after its end. Calendar apps delete what leaves the feed.
const historyDays = 12 * 7

var (
	errFeedNotFound = apperror.NewNotFound("calendar feed")
	// tokenPattern is the alphabet of rand.Text. A path can hold bytes that PostgreSQL refuses as text.
	tokenPattern = regexp.MustCompile(`^[A-Z2-7]+$`)
)

// Service creates, revokes and renders feeds.
type Service struct {
	pool      *pgxpool.Pool
	clock     clock.Clock
	teams     *team.Service
	publicURL string
}

// NewService returns a Service whose feed addresses start with publicURL.
func NewService(pool *pgxpool.Pool, clock clock.Clock, teams *team.Service, publicURL string) *Service {
	return &Service{pool: pool, clock: clock, teams: teams, publicURL: publicURL}
}

// CreateFeed returns the caller's feed address, which stays the same until it is revoked.
func (s *Service) CreateFeed(ctx context.Context, userID, teamID uuid.UUID) (model.CalendarFeed, error) {
	return team.RunLocked(ctx, s.teams, userID, teamID, team.AnyMember, func(tx pgx.Tx, access team.Access) (model.CalendarFeed, error) {
		token, err := postgres.QueryValue[string](ctx, tx, `
			INSERT INTO calendar_feeds (membership_id, token) VALUES ($1, $2)
			ON CONFLICT (membership_id) DO UPDATE SET token = calendar_feeds.token
			RETURNING token`, access.MembershipID, rand.Text())
		return model.CalendarFeed{URL: s.publicURL + "/calendar-feeds/" + token + "/shifts.ics"}, err
	})
}

// RevokeOwnFeed ends the caller's feed address, if they have one.
func (s *Service) RevokeOwnFeed(ctx context.Context, userID, teamID uuid.UUID) error {
	return team.ExecLocked(ctx, s.teams, userID, teamID, team.AnyMember, func(tx pgx.Tx, access team.Access) error {
		return RevokeFeed(ctx, tx, access.MembershipID)
	})
}

// RenderFeed returns the iCalendar document of the active member whose feed has this token.
func (s *Service) RenderFeed(ctx context.Context, token string) (string, error) {
	if !tokenPattern.MatchString(token) {
		return "", errFeedNotFound
	}
	owner, err := postgres.QueryOne[feedOwner](ctx, s.pool, `
		SELECT m.id AS membership_id, m.team_id, t.name AS team_name
		FROM calendar_feeds f
		JOIN memberships m ON m.id = f.membership_id AND m.active
		JOIN teams t ON t.id = m.team_id
		WHERE f.token = $1`, token)
	if err != nil {
		return "", postgres.MapNoRows(err, errFeedNotFound)
	}
	versions, err := roster.ListPublishedVersions(ctx, s.pool, owner.TeamID, civil.DateOf(s.clock.Now()).AddDays(-historyDays))
	if err != nil {
		return "", err
	}
	if err := roster.RemoveShiftsOnLeave(ctx, s.pool, owner.TeamID, versions); err != nil {
		return "", err
	}
	return renderCalendar(owner, versions)
}

// RevokeFeed ends a member's feed address, so that it stays dead if they return to the team.
func RevokeFeed(ctx context.Context, tx pgx.Tx, membershipID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM calendar_feeds WHERE membership_id = $1`, membershipID); err != nil {
		return fmt.Errorf("revoke calendar feed of membership %s: %w", membershipID, err)
	}
	return nil
}

// MoveFeed lets a feed address follow its user to a membership that has none.
func MoveFeed(ctx context.Context, tx pgx.Tx, fromMembershipID, toMembershipID uuid.UUID) error {
	_, err := tx.Exec(ctx, `UPDATE calendar_feeds SET membership_id = $2 WHERE membership_id = $1`, fromMembershipID, toMembershipID)
	if err != nil {
		return fmt.Errorf("move calendar feed of membership %s: %w", fromMembershipID, err)
	}
	return nil
}
