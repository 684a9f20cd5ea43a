package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"evenrota/internal/postgres"
)

// Recipient is a member who can receive messages: one who is active and has an account.
type Recipient struct {
	MembershipID uuid.UUID
	UserID       uuid.UUID
	IsManager    bool
	WorksShifts  bool
}

// ListRecipients returns every Recipient in a team.
func ListRecipients(ctx context.Context, db postgres.Querier, teamID uuid.UUID) ([]Recipient, error) {
	recipients, err := postgres.QueryAll[Recipient](ctx, db, `
		SELECT id AS membership_id, user_id, role = 'manager' AS is_manager, works_shifts
		FROM memberships WHERE team_id = $1 AND active AND user_id IS NOT NULL`, teamID)
	if err != nil {
		return nil, fmt.Errorf("list recipients of team %s: %w", teamID, err)
	}
	return recipients, nil
}
