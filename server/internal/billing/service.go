package billing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/clock"
	"evenrota/internal/model"
	"evenrota/internal/team"
)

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
	subscription, err := s.verifyReceipt(ctx, receipt)
	if err != nil {
		return model.TeamDetail{}, err
	}
	err = team.ExecLocked(ctx, s.teams, userID, teamID, team.ManagersOnly, func(tx pgx.Tx, access team.Access) error {
		isRevoked, err := isTransactionRevoked(ctx, tx, subscription.Transaction)
		switch {
		case err != nil:
			return err
		case isRevoked:
			return newInvalidReceiptError(fmt.Errorf("transaction %s is revoked", subscription.Transaction.ID))
		case !subscription.ExpiresAt.After(access.Now):
			return apperror.New(model.ErrorCodeExpiredReceipt, "the subscription expired at %s", subscription.ExpiresAt)
		default:
			return extendPlan(ctx, tx, subscriptionOwner{TeamID: teamID, PurchaserID: &userID}, subscription, access.Now)
		}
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

func (s *Service) verifyReceipt(ctx context.Context, receipt model.Receipt) (Subscription, error) {
	subscription, err := s.verifier.Verify(ctx, receipt)
	if err != nil {
		return Subscription{}, err
	}
	return subscription, recordTransaction(ctx, s.pool, subscription.Transaction)
}

// acknowledgeIfNeeded runs after the grant has committed, so the store refunds a purchase that was refused.
func (s *Service) acknowledgeIfNeeded(ctx context.Context, subscription Subscription) error {
	if !subscription.NeedsAcknowledgment {
		return nil
	}
	return s.verifier.Acknowledge(ctx, subscription)
}
