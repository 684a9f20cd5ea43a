// Package notification sends messages to users, lists them, and e-mails those that stay unread.
package notification

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"evenrota/internal/model"
)

// deliveryTimeout keeps a response within the app's 10 s timeout when a PushSender hangs.
const deliveryTimeout = 5 * time.Second

// Message is one notification for one user. Title and Body are shown as they are.
type Message struct {
	UserID uuid.UUID
	TeamID uuid.UUID
	Kind   model.NotificationKind
	Title  string
	Body   string
	// MembershipID is the member whom a leave request is about.
	MembershipID *uuid.UUID
}

// PushSender delivers messages to users' devices.
type PushSender interface {
	// Register assigns a device token to a session, and removes it from the session that held it.
	Register(ctx context.Context, sessionID uuid.UUID, token string) error
	// Send delivers a batch, in which each user can have a different text.
	Send(ctx context.Context, messages []Message) error
}

// Deliver sends the messages about a change that is already committed, and reports whether it succeeded.
// It logs a failure instead of returning it, and continues if the request of ctx is cancelled.
func Deliver(ctx context.Context, sender PushSender, messages []Message) bool {
	if len(messages) == 0 {
		return true
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), deliveryTimeout)
	defer cancel()

	if err := sender.Send(ctx, messages); err != nil {
		slog.ErrorContext(ctx, "push delivery failed", "messageCount", len(messages), "error", err)
		return false
	}
	return true
}
