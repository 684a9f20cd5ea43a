package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

// dueSubscription is a Google Play subscription that one replica has claimed.
type dueSubscription struct {
	PurchaseToken string
	TeamID        uuid.UUID
}

// RecheckSubscriptions asks Google Play about renewals and refunds. A failed check changes no plan and
// does not stop the others. Replicas can run this at the same time.
func (s *Service) RecheckSubscriptions(ctx context.Context) error {
	startedAt := s.clock.Now()
	var failures []error
	for {
		due, err := s.claimDueSubscription(ctx, startedAt)
		if err != nil {
			return errors.Join(append(failures, postgres.MapNoRows(err, nil))...)
		}
		if err := s.ApplyReceipt(ctx, model.Receipt{Store: model.StoreGooglePlay, Token: due.PurchaseToken}); err != nil {
			failures = append(failures, fmt.Errorf("recheck subscription of team %s: %w", due.TeamID, err))
		}
	}
}

// claimDueSubscription picks a subscription once a day, and on each hourly run within a day of its
// expiry. Google Play answers for a token until 60 days after that expiry.
func (s *Service) claimDueSubscription(ctx context.Context, now time.Time) (dueSubscription, error) {
	return postgres.QueryOne[dueSubscription](ctx, s.pool, `
		WITH due AS (
			SELECT store, id FROM subscriptions
			WHERE store = 'google_play' AND expires_at > $1::timestamptz - interval '60 days'
				AND checked_at <= $1 - CASE
					WHEN expires_at BETWEEN $1 - interval '24 hours' AND $1 + interval '24 hours' THEN interval '30 minutes'
					ELSE interval '24 hours'
				END
			LIMIT 1 FOR UPDATE SKIP LOCKED
		)
		UPDATE subscriptions s SET checked_at = $1
		FROM due WHERE s.store = due.store AND s.id = due.id
		RETURNING s.id AS purchase_token, s.team_id`, now)
}
