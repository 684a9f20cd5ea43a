package roster

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
	"evenrota/internal/team"
)

// SetDayNote sets a day's note, or deletes it if text is empty. The same text again is not an edit.
func (s *Service) SetDayNote(ctx context.Context, userID, rosterID uuid.UUID, date civil.Date, update model.DayNoteUpdate) (model.EditResult, error) {
	return runRosterWrite(ctx, s, userID, rosterID, func(tx pgx.Tx, access team.Access) (model.EditResult, error) {
		roster, err := getRosterRow(ctx, tx, rosterID)
		if err != nil {
			return model.EditResult{}, err
		}
		if !roster.includesDate(date) {
			return model.EditResult{}, apperror.NewInvalidField("date", "within_roster", "")
		}
		currentText, err := postgres.QueryValue[string](ctx, tx,
			`SELECT coalesce((SELECT text FROM day_notes WHERE roster_id = $1 AND date = $2), '')`, rosterID, date)
		if err != nil {
			return model.EditResult{}, fmt.Errorf("read day note: %w", err)
		}
		if currentText == update.Text {
			return newEditResult(roster, roster.RosterState), nil
		}
		if update.ExpectedText != nil && currentText != *update.ExpectedText {
			return model.EditResult{}, apperror.New(model.ErrorCodeStaleDayNote, "the note for %s differs from expectedText", date)
		}
		if err := writeDayNote(ctx, tx, rosterID, date, update.Text); err != nil {
			return model.EditResult{}, fmt.Errorf("write day note: %w", err)
		}
		return recordEdit(ctx, tx, access, roster)
	})
}

func writeDayNote(ctx context.Context, tx pgx.Tx, rosterID uuid.UUID, date civil.Date, text string) error {
	if text == "" {
		_, err := tx.Exec(ctx, `DELETE FROM day_notes WHERE roster_id = $1 AND date = $2`, rosterID, date)
		return err
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO day_notes (roster_id, date, text) VALUES ($1, $2, $3)
		ON CONFLICT (roster_id, date) DO UPDATE SET text = excluded.text`,
		rosterID, date, text)
	return err
}

func listDayNotes(ctx context.Context, db postgres.Querier, rosterID uuid.UUID) ([]model.DayNote, error) {
	return postgres.QueryAll[model.DayNote](ctx, db, `SELECT date, text FROM day_notes WHERE roster_id = $1 ORDER BY date`, rosterID)
}
