package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

const sessionLifetime = 90 * 24 * time.Hour

var (
	signingMethod      = jwt.SigningMethodHS256
	errUnauthenticated = apperror.New(model.ErrorCodeUnauthenticated, "bearer token is missing, invalid, expired or revoked")
)

// Caller identifies the user and the session behind a request.
type Caller struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

// Authenticate checks a token's signature and expiry, and that its session has not been revoked.
// A database failure is returned as such, because the app signs out on an unauthenticated response.
func (s *Service) Authenticate(ctx context.Context, token string) (Caller, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.config.JWTSecret, nil },
		jwt.WithValidMethods([]string{signingMethod.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.clock.Now))
	if err != nil {
		return Caller{}, errUnauthenticated
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Caller{}, errUnauthenticated
	}
	userID, err := postgres.QueryValue[uuid.UUID](ctx, s.pool, `SELECT user_id FROM sessions WHERE id = $1`, sessionID)
	return Caller{UserID: userID, SessionID: sessionID}, postgres.MapNoRows(err, errUnauthenticated)
}

// SignOut revokes a session. Its push token is deleted with it.
func (s *Service) SignOut(ctx context.Context, sessionID uuid.UUID) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, sessionID)
	return err
}

// CreateSession signs in an address that the caller has verified. The first session creates the user.
func (s *Service) CreateSession(ctx context.Context, tx pgx.Tx, email string) (model.Session, error) {
	now := s.clock.Now()
	user, err := getOrCreateUser(ctx, tx, email, now)
	if err != nil {
		return model.Session{}, fmt.Errorf("create user: %w", err)
	}
	expiresAt := now.Add(sessionLifetime)
	sessionID, err := postgres.QueryValue[uuid.UUID](ctx, tx,
		`INSERT INTO sessions (user_id, expires_at) VALUES ($1, $2) RETURNING id`, user.ID, expiresAt)
	if err != nil {
		return model.Session{}, fmt.Errorf("create session of user %s: %w", user.ID, err)
	}
	token, err := jwt.NewWithClaims(signingMethod, jwt.RegisteredClaims{
		ID:        sessionID.String(),
		Subject:   user.ID.String(),
		ExpiresAt: jwt.NewNumericDate(expiresAt),
	}).SignedString(s.config.JWTSecret)
	return model.Session{Token: token, User: user}, err
}
