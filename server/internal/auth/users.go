package auth

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/idempotency"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

const userColumns = `id, email, display_name, email_when_unread, uses_12_hour_clock, created_at`

// GetUser returns the caller's account.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (model.User, error) {
	user, err := postgres.QueryOne[model.User](ctx, s.pool, `SELECT `+userColumns+` FROM users WHERE id = $1`, userID)
	return user, postgres.MapNoRows(err, errUnauthenticated)
}

// UpdateUser changes the fields that are present. A new name also replaces the name in each of the user's teams.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, update model.UserUpdate) (model.User, error) {
	return postgres.RunTransaction(ctx, s.pool, func(tx pgx.Tx) (model.User, error) {
		if err := idempotency.ClaimKey(ctx, tx); err != nil {
			return model.User{}, err
		}
		user, err := postgres.QueryOne[model.User](ctx, tx, `
			UPDATE users
			SET display_name = COALESCE($2, display_name), email_when_unread = COALESCE($3, email_when_unread),
				uses_12_hour_clock = COALESCE($4, uses_12_hour_clock)
			WHERE id = $1 RETURNING `+userColumns, userID, update.DisplayName, update.EmailWhenUnread, update.Uses12HourClock)
		if err != nil {
			return model.User{}, postgres.MapNoRows(err, errUnauthenticated)
		}
		if update.DisplayName != nil {
			_, err = tx.Exec(ctx, `UPDATE memberships SET display_name = $2 WHERE user_id = $1`, userID, user.DisplayName)
		}
		return user, err
	})
}

func getOrCreateUser(ctx context.Context, tx pgx.Tx, email string, now time.Time) (model.User, error) {
	// DO NOTHING would return no row for an existing user.
	return postgres.QueryOne[model.User](ctx, tx, `
		INSERT INTO users (email, created_at) VALUES ($1, $2)
		ON CONFLICT (email) DO UPDATE SET email = excluded.email
		RETURNING `+userColumns, email, now)
}
