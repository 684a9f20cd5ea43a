package billing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

var errReceiptInUse = apperror.New(model.ErrorCodeReceiptInUse, "the subscription covers another team")

// subscriptionOwner is the team that a subscription covers, and the user who pays for it, if known.
type subscriptionOwner struct {
	TeamID      uuid.UUID
	PurchaserID *uuid.UUID
}

// extendPlan records an active subscription for the owner's team and never shortens its plan. A subscription
// passes to another team only if it has expired and been bought again. now is in the team's time zone.
func extendPlan(ctx context.Context, tx pgx.Tx, owner subscriptionOwner, subscription Subscription, now time.Time) error {
	continuesOtherTeam, err := postgres.QueryValue[bool](ctx, tx,
		`SELECT EXISTS (SELECT FROM subscriptions WHERE store = $1 AND id = $2 AND team_id <> $3 AND expires_at > $4)`,
		subscription.Store, subscription.ReplacedID, owner.TeamID, now)
	if err != nil {
		return fmt.Errorf("look up replaced subscription: %w", err)
	}
	if continuesOtherTeam {
		return errReceiptInUse
	}

	// pro_until moves only with the expiry. Otherwise a change of time zone and a repeat could add a day.
	proUntil, err := postgres.QueryValue[civil.Date](ctx, tx, `
		INSERT INTO subscriptions AS stored (store, id, team_id, expires_at, pro_until, checked_at, purchaser_id)
		VALUES ($1, $2, $3, $4, $5, $6, $7)
		ON CONFLICT (store, id) DO UPDATE
		SET team_id = excluded.team_id,
			purchaser_id = excluded.purchaser_id,
			expires_at = GREATEST(stored.expires_at, excluded.expires_at),
			pro_until = CASE WHEN excluded.expires_at > stored.expires_at THEN excluded.pro_until ELSE stored.pro_until END
		WHERE stored.team_id = excluded.team_id OR stored.expires_at <= $8
		RETURNING pro_until`,
		subscription.Store, subscription.ID, owner.TeamID, subscription.ExpiresAt,
		civil.DateOf(subscription.ExpiresAt.In(now.Location())), now, owner.PurchaserID, subscription.PurchasedAt)
	if err != nil {
		return postgres.MapNoRows(err, errReceiptInUse)
	}
	_, err = tx.Exec(ctx, `UPDATE teams SET pro_until = GREATEST(pro_until, $2) WHERE id = $1`, owner.TeamID, proUntil)
	return err
}

// revokeRemainingTime ends a refunded subscription today. The team keeps the time that comes from an
// operator's later date or from another subscription. now is in the team's time zone.
func revokeRemainingTime(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, subscription Subscription, now time.Time) error {
	const whereUnexpired = ` WHERE store = $1 AND id = $2 AND expires_at > $3`
	revokedProUntil, err := postgres.QueryValue[civil.Date](ctx, tx,
		`SELECT pro_until FROM subscriptions`+whereUnexpired, subscription.Store, subscription.ID, now)
	if err != nil {
		return postgres.MapNoRows(err, nil)
	}
	_, err = tx.Exec(ctx, `UPDATE subscriptions SET expires_at = $3, pro_until = $4`+whereUnexpired,
		subscription.Store, subscription.ID, now, civil.DateOf(now))
	if err != nil {
		return fmt.Errorf("end subscription of team %s: %w", teamID, err)
	}
	_, err = tx.Exec(ctx, `
		UPDATE teams SET pro_until = (SELECT max(pro_until) FROM subscriptions WHERE team_id = $1)
		WHERE id = $1 AND pro_until = $2`, teamID, revokedProUntil)
	return err
}
