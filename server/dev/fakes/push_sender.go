package fakes

import (
	"context"
	"fmt"
	"slices"
	"sync"

	"github.com/google/uuid"

	"evenrota/internal/model"
	"evenrota/internal/notification"
)

// PushSender is a notification.PushSender that records messages in memory and passes them on,
// or fails on demand.
type PushSender struct {
	notification.PushSender

	mutex             sync.Mutex
	messages          []notification.Message
	isFailingByTeamID map[uuid.UUID]bool
}

// NewPushSender returns a PushSender that passes every call on to next.
func NewPushSender(next notification.PushSender) *PushSender {
	return &PushSender{PushSender: next, isFailingByTeamID: map[uuid.UUID]bool{}}
}

// Send implements notification.PushSender.
func (s *PushSender) Send(ctx context.Context, messages []notification.Message) error {
	if err := s.recordMessages(messages); err != nil {
		return err
	}
	return s.PushSender.Send(ctx, messages)
}

// SetFailing makes Send fail for one team's messages, or succeed again.
func (s *PushSender) SetFailing(teamID uuid.UUID, isFailing bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.isFailingByTeamID[teamID] = isFailing
}

// ListMessages returns the messages sent to a user, oldest first.
func (s *PushSender) ListMessages(userID uuid.UUID) []notification.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(s.messages), func(message notification.Message) bool {
		return message.UserID != userID
	})
}

// DeleteMessages deletes the recorded messages of one kind.
func (s *PushSender) DeleteMessages(kind model.NotificationKind) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.messages = slices.DeleteFunc(s.messages, func(message notification.Message) bool { return message.Kind == kind })
}

func (s *PushSender) recordMessages(messages []notification.Message) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, message := range messages {
		if s.isFailingByTeamID[message.TeamID] {
			return fmt.Errorf("the fake push sender is set to fail for team %s", message.TeamID)
		}
	}
	s.messages = append(s.messages, messages...)
	return nil
}
