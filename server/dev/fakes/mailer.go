package fakes

import (
	"context"
	"errors"
	"slices"
	"sync"
	"sync/atomic"

	"evenrota/internal/mail"
)

// Mailer is a mail.Mailer that records messages in memory. The zero value is ready to use.
type Mailer struct {
	// OnSend, if set, is called with each recorded message.
	OnSend func(mail.Message)

	isFailing atomic.Bool
	mutex     sync.Mutex
	messages  []mail.Message
}

// Send implements mail.Mailer.
func (m *Mailer) Send(_ context.Context, message mail.Message) error {
	if m.isFailing.Load() {
		return errors.New("the fake mailer is set to fail")
	}
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	if m.OnSend != nil {
		m.OnSend(message)
	}
	return nil
}

// SetFailing makes Send fail, or succeed again.
func (m *Mailer) SetFailing(isFailing bool) {
	m.isFailing.Store(isFailing)
}

// ListMessages returns the messages sent to an address, oldest first.
func (m *Mailer) ListMessages(address string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(m.messages), func(message mail.Message) bool { return message.To != address })
}

// GetLatestCode returns the last sign-in code sent to an address, or "" if there is none.
func (m *Mailer) GetLatestCode(address string) string {
	for _, message := range slices.Backward(m.ListMessages(address)) {
		if message.Code != "" {
			return message.Code
		}
	}
	return ""
}
