package billing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

// storedSubscription is the recorded state of a subscription, or of the one that it replaces.
type storedSubscription struct {
	TeamID      uuid.UUID
	PurchaserID *uuid.UUID
	ExpiresAt   time.Time
}

// ApplyAppStoreNotification applies the transaction of an App Store Server Notification, if it has one.
func (s *Service) ApplyAppStoreNotification(ctx context.Context, signedPayload string) error {
	receipt, err := s.verifier.VerifyNotification(signedPayload)
	if err != nil || receipt == nil {
		return err
	}
	return s.ApplyReceipt(ctx, *receipt)
}

// ApplyReceipt applies a renewal or a refund to the team that the subscription already covers. It ignores
// an unknown subscription and a new purchase, whose team the buyer chooses through SubmitReceipt.
func (s *Service) ApplyReceipt(ctx context.Context, receipt model.Receipt) error {
	subscription, err := s.verifyReceipt(ctx, receipt)
	if err != nil {
		return err
	}
	stored, err := findSubscription(ctx, s.pool, subscription)
	if err != nil {
		return postgres.MapNoRows(err, nil)
	}
	err = s.teams.ExecLockedWithoutCaller(ctx, stored.TeamID, func(tx pgx.Tx, access team.Access) error {
		return updatePlan(ctx, tx, stored.TeamID, subscription, access.Now)
	})
	if err != nil {
		return err
	}
	return s.acknowledgeIfNeeded(ctx, subscription)
}

// updatePlan requires the team's lock. now is in the team's time zone.
func updatePlan(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, subscription Subscription, now time.Time) error {
	stored, err := findSubscription(ctx, tx, subscription)
	if err != nil {
		return fmt.Errorf("read subscription of team %s: %w", teamID, err)
	}
	isRevoked, err := isTransactionRevoked(ctx, tx, subscription.Transaction)
	if err != nil {
		return err
	}
	isNewPurchase := subscription.PurchasedAt != nil && !subscription.PurchasedAt.Before(stored.ExpiresAt)
	isEarlierPeriod := subscription.Transaction != nil && subscription.ExpiresAt.Before(stored.ExpiresAt)
	switch {
	case stored.TeamID != teamID || isNewPurchase || isEarlierPeriod:
		return nil
	case isRevoked || !subscription.ExpiresAt.After(now):
		return revokeRemainingTime(ctx, tx, teamID, subscription, now)
	default:
		return extendPlan(ctx, tx, subscriptionOwner{TeamID: teamID, PurchaserID: stored.PurchaserID}, subscription, now)
	}
}

func findSubscription(ctx context.Context, db postgres.Querier, subscription Subscription) (storedSubscription, error) {
	return postgres.QueryOne[storedSubscription](ctx, db, `
		SELECT team_id, purchaser_id, expires_at FROM subscriptions
		WHERE store = $1 AND id IN ($2, $3) ORDER BY id = $2 DESC LIMIT 1`,
		subscription.Store, subscription.ID, subscription.ReplacedID)
}
