package billing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/clock"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

var errReceiptInUse = apperror.New(model.ErrorCodeReceiptInUse, "the subscription covers another team")

// Service turns store subscriptions into teams' Pro plans.
type Service struct {
	pool     *pgxpool.Pool
	clock    clock.Clock
	teams    *team.Service
	verifier ReceiptVerifier
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, teams *team.Service, verifier ReceiptVerifier) *Service {
	return &Service{pool: pool, clock: clock, teams: teams, verifier: verifier}
}

// SubmitReceipt gives the team Pro until the subscription's expiry, so a repeat adds no time.
func (s *Service) SubmitReceipt(ctx context.Context, userID, teamID uuid.UUID, receipt model.Receipt) (model.TeamDetail, error) {
	// The store is called outside the team's lock, and only for a manager.
	if _, err := s.teams.Authorize(ctx, userID, teamID, team.ManagersOnly); err != nil {
		return model.TeamDetail{}, err
	}
	subscription, err := s.verifier.Verify(ctx, receipt)
	if err != nil {
		return model.TeamDetail{}, err
	}
	err = team.ExecLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, access team.Access) error {
		if !subscription.ExpiresAt.After(access.Now) {
			return apperror.New(model.ErrorCodeExpiredReceipt, "the subscription is not active")
		}
		return extendPlan(ctx, tx, teamID, subscription, access.Now)
	})
	if err != nil {
		return model.TeamDetail{}, err
	}
	if err := s.acknowledgeIfNeeded(ctx, subscription); err != nil {
		return model.TeamDetail{}, err
	}
	return s.teams.Get(ctx, userID, teamID)
}

// GrantPro sets the last day of a team's Pro plan on an operator's command.
func GrantPro(ctx context.Context, pool *pgxpool.Pool, teamID uuid.UUID, until civil.Date) error {
	result, err := pool.Exec(ctx, `UPDATE teams SET pro_until = $2 WHERE id = $1`, teamID, until)
	if err == nil && result.RowsAffected() == 0 {
		return fmt.Errorf("team %s not found", teamID)
	}
	return err
}

// acknowledgeIfNeeded runs after the grant has committed, so the store refunds a purchase that was refused.
func (s *Service) acknowledgeIfNeeded(ctx context.Context, subscription Subscription) error {
	if !subscription.NeedsAcknowledgment {
		return nil
	}
	return s.verifier.Acknowledge(ctx, subscription)
}

// extendPlan records an active subscription for the team and never shortens the team's plan. A
// subscription that has run out for one team can pass to another. now is in the team's time zone.
func extendPlan(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, subscription Subscription, now time.Time) error {
	continuesOtherTeam, err := postgres.QueryValue[bool](ctx, tx,
		`SELECT EXISTS (SELECT FROM subscriptions WHERE store = $1 AND id = $2 AND team_id <> $3 AND expires_at > $4)`,
		subscription.Store, subscription.ReplacedID, teamID, now)
	if err != nil {
		return fmt.Errorf("look up replaced subscription: %w", err)
	}
	if continuesOtherTeam {
		return errReceiptInUse
	}

	// pro_until moves only with the expiry. Otherwise a change of time zone and a repeat could add a day.
	proUntil, err := postgres.QueryValue[civil.Date](ctx, tx, `
		INSERT INTO subscriptions AS stored (store, id, team_id, expires_at, pro_until, checked_at)
		VALUES ($1, $2, $3, $4, $5, $6)
		ON CONFLICT (store, id) DO UPDATE
		SET team_id = excluded.team_id,
			expires_at = GREATEST(stored.expires_at, excluded.expires_at),
			pro_until = CASE WHEN excluded.expires_at > stored.expires_at THEN excluded.pro_until ELSE stored.pro_until END
		WHERE stored.team_id = excluded.team_id OR stored.expires_at <= $6
		RETURNING pro_until`,
		subscription.Store, subscription.ID, teamID, subscription.ExpiresAt,
		civil.DateOf(subscription.ExpiresAt.In(now.Location())), now)
	if err != nil {
		return postgres.MapNoRows(err, errReceiptInUse)
	}
	_, err = tx.Exec(ctx, `UPDATE teams SET pro_until = GREATEST(pro_until, $2) WHERE id = $1`, teamID, proUntil)
	return err
}
