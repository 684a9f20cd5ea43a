package billing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/civil"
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
	claimSubscription := func() (dueSubscription, error) { return s.claimDueSubscription(ctx, startedAt) }
	return postgres.DrainQueue(claimSubscription, func(due dueSubscription) error {
		if err := s.recheckSubscription(ctx, due); err != nil {
			return fmt.Errorf("recheck subscription of team %s: %w", due.TeamID, err)
		}
		return nil
	})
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

func (s *Service) recheckSubscription(ctx context.Context, due dueSubscription) error {
	subscription, err := s.verifier.Verify(ctx, model.Receipt{Store: model.StoreGooglePlay, Token: due.PurchaseToken})
	if err != nil {
		return err
	}
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		location, err := lockTeamLocation(ctx, tx, due.TeamID)
		if err != nil {
			return err
		}
		now := s.clock.Now().In(location)
		if subscription.ExpiresAt.After(now) {
			return extendPlan(ctx, tx, due.TeamID, subscription, now)
		}
		return revokeRemainingTime(ctx, tx, due, now)
	})
	if err != nil {
		return err
	}
	return s.acknowledgeIfNeeded(ctx, subscription)
}

// lockTeamLocation takes the team's lock for a job, which has no caller to authorize, and returns its time zone.
func lockTeamLocation(ctx context.Context, tx pgx.Tx, teamID uuid.UUID) (*time.Location, error) {
	timeZone, err := postgres.QueryValue[string](ctx, tx, `SELECT time_zone FROM teams WHERE id = $1 FOR NO KEY UPDATE`, teamID)
	if err != nil {
		return nil, fmt.Errorf("lock team: %w", err)
	}
	return civil.LoadLocation(timeZone)
}

// revokeRemainingTime ends a refunded subscription today. The team keeps the time that comes from an
// operator's later date or from another subscription. now is in the team's time zone.
func revokeRemainingTime(ctx context.Context, tx pgx.Tx, due dueSubscription, now time.Time) error {
	const whereUnexpired = ` WHERE store = 'google_play' AND id = $1 AND expires_at > $2`
	revokedProUntil, err := postgres.QueryValue[civil.Date](ctx, tx,
		`SELECT pro_until FROM subscriptions`+whereUnexpired, due.PurchaseToken, now)
	if err != nil {
		return postgres.MapNoRows(err, nil)
	}
	_, err = tx.Exec(ctx, `UPDATE subscriptions SET expires_at = $2, pro_until = $3`+whereUnexpired,
		due.PurchaseToken, now, civil.DateOf(now))
	if err != nil {
		return fmt.Errorf("end subscription: %w", err)
	}
	_, err = tx.Exec(ctx, `
		UPDATE teams SET pro_until = (SELECT max(pro_until) FROM subscriptions WHERE team_id = $1)
		WHERE id = $1 AND pro_until = $2`, due.TeamID, revokedProUntil)
	return err
}
