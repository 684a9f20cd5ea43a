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

func prepareNoteChanges(ctx context.Context, tx pgx.Tx, _ team.Access, roster rosterRow, edit model.RosterEdit) (editPart, error) {
	if len(edit.NoteChanges) == 0 {
		return absentPart, nil
	}
	if err := validateNoteChanges(roster, edit.NoteChanges); err != nil {
		return editPart{}, err
	}
	notes, err := listDayNotes(ctx, tx, roster.ID)
	if err != nil {
		return editPart{}, fmt.Errorf("list day notes of roster %s: %w", roster.ID, err)
	}
	textsByDate := make(map[civil.Date]string, len(notes))
	for _, note := range notes {
		textsByDate[note.Date] = note.Text
	}

	part := editPart{isInPlace: true, write: func() error { return writeNoteChanges(ctx, tx, roster.ID, edit.NoteChanges) }}
	for _, change := range edit.NoteChanges {
		if textsByDate[change.Date] != change.Text {
			part.isInPlace = false
		}
		if textsByDate[change.Date] != change.ExpectedText {
			part.conflict = apperror.New(model.ErrorCodeStaleDayNote, "the note for date %s differs from expectedText", change.Date)
		}
	}
	return part, nil
}

func validateNoteChanges(roster rosterRow, changes []model.NoteChange) error {
	isSeen := make(map[civil.Date]bool, len(changes))
	for index, change := range changes {
		field := fmt.Sprintf("noteChanges[%d].date", index)
		if !roster.includesDate(change.Date) {
			return apperror.NewInvalidField(field, "within_roster", "")
		}
		if isSeen[change.Date] {
			return apperror.NewInvalidField(field, "unique", "")
		}
		isSeen[change.Date] = true
	}
	return nil
}

func writeNoteChanges(ctx context.Context, tx pgx.Tx, rosterID uuid.UUID, changes []model.NoteChange) error {
	for _, change := range changes {
		if err := writeDayNote(ctx, tx, rosterID, change.Date, change.Text); err != nil {
			return err
		}
	}
	return nil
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
