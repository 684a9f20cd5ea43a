package availability

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/team"
)

// trackLinkedAccountRecord follows the creation of a record for membershipID. If a linked account entered
// it for itself, an unlink will move it with that account.
func trackLinkedAccountRecord(ctx context.Context, tx pgx.Tx, access team.Access, membershipID, recordID uuid.UUID) error {
	_, err := tx.Exec(ctx,
		`UPDATE membership_links SET account_record_ids = array_append(account_record_ids, $3) WHERE user_id = $1 AND membership_id = $2`,
		access.UserID, membershipID, recordID)
	if err != nil {
		return fmt.Errorf("add record %s to the link of membership %s: %w", recordID, membershipID, err)
	}
	return nil
}
