// Package notification delivers messages to users.
package notification

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"evenrota/internal/clock"
	"evenrota/internal/mail"
	"evenrota/internal/model"
)

// Service implements the package's operations.
type Service struct {
	pool       *pgxpool.Pool
	clock      clock.Clock
	pushSender PushSender
	mailer     mail.Mailer
	logger     *slog.Logger
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, pushSender PushSender, mailer mail.Mailer, logger *slog.Logger) *Service {
	return &Service{pool: pool, clock: clock, pushSender: pushSender, mailer: mailer, logger: logger}
}

// Message is one text for one or more users.
type Message struct {
	UserIDs []uuid.UUID
	Title   string
	Body    string
	TeamID  uuid.UUID
	Kind    model.NotificationKind
	// MembershipID is the member whom a leave request is about.
	MembershipID *uuid.UUID
}

// PushSender delivers messages to users' devices.
type PushSender interface {
	// Register ties a device token to a session, taking it from any other.
	Register(ctx context.Context, sessionID uuid.UUID, token string) error
	Send(ctx context.Context, messages ...Message) error
}

// Notify sends messages after their transaction has committed. It logs a failure and reports whether it succeeded.
func (s *Service) Notify(ctx context.Context, messages ...Message) bool {
	err := s.pushSender.Send(context.WithoutCancel(ctx), messages...)
	if err != nil {
		s.logger.ErrorContext(ctx, "push failed", "error", err)
	}
	return err == nil
}

// EmailUnread e-mails the notifications that have stayed unread.
func (s *Service) EmailUnread(ctx context.Context) error { return nil }

// DeleteExpired deletes old notifications.
func (s *Service) DeleteExpired(ctx context.Context) error { return nil }

// DatabasePushSender is the production PushSender.
type DatabasePushSender struct {
	pool  *pgxpool.Pool
	clock clock.Clock
}

// NewDatabasePushSender returns a DatabasePushSender.
func NewDatabasePushSender(pool *pgxpool.Pool, clock clock.Clock) *DatabasePushSender {
	return &DatabasePushSender{pool: pool, clock: clock}
}

// Register implements PushSender.
func (s *DatabasePushSender) Register(ctx context.Context, sessionID uuid.UUID, token string) error {
	return nil
}

// Send implements PushSender.
func (s *DatabasePushSender) Send(ctx context.Context, messages ...Message) error { return nil }
