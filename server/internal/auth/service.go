// Package auth signs users in with an e-mailed code, and holds their sessions and accounts.
package auth

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"

	"evenrota/internal/clock"
	"evenrota/internal/mail"
)

// Config holds the secret and the limits of sign-in.
type Config struct {
	JWTSecret []byte
	// CodeHashCost is bcrypt's cost parameter.
	CodeHashCost int
	RateLimits   RateLimits
}

// Service implements sign-in, sessions and the caller's account.
type Service struct {
	pool   *pgxpool.Pool
	clock  clock.Clock
	mailer mail.Mailer
	config Config
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, mailer mail.Mailer, config Config) *Service {
	return &Service{pool: pool, clock: clock, mailer: mailer, config: config}
}

// DeleteExpired deletes expired sessions, and codes that no rate limit counts any more.
func (s *Service) DeleteExpired(ctx context.Context) error {
	now := s.clock.Now()
	if _, err := s.pool.Exec(ctx, `DELETE FROM sign_in_codes WHERE created_at <= $1`, now.Add(-failedAttemptWindow)); err != nil {
		return fmt.Errorf("delete sign-in codes: %w", err)
	}
	if _, err := s.pool.Exec(ctx, `DELETE FROM sessions WHERE expires_at <= $1`, now); err != nil {
		return fmt.Errorf("delete sessions: %w", err)
	}
	return nil
}
