package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

// CheckIdempotencyKey returns already_applied if key has been recorded for the session.
func (s *Service) CheckIdempotencyKey(ctx context.Context, sessionID uuid.UUID, key string) error {
	isRecorded, err := postgres.QueryValue[bool](ctx, s.pool,
		`SELECT EXISTS (SELECT FROM idempotency_keys WHERE session_id = $1 AND key = $2)`, sessionID, key)
	if err != nil {
		return fmt.Errorf("read idempotency key: %w", err)
	}
	if isRecorded {
		return apperror.New(model.ErrorCodeAlreadyApplied, "a request with Idempotency-Key %s has already succeeded", key)
	}
	return nil
}

// RecordIdempotencyKey stores key until the session ends. It stores nothing if the request ended the session.
func (s *Service) RecordIdempotencyKey(ctx context.Context, sessionID uuid.UUID, key string) error {
	_, err := s.pool.Exec(ctx, `
		INSERT INTO idempotency_keys (session_id, key) SELECT id, $2 FROM sessions WHERE id = $1
		ON CONFLICT DO NOTHING`, sessionID, key)
	if err != nil {
		return fmt.Errorf("record idempotency key: %w", err)
	}
	return nil
}
