package roster_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func TestDayNoteReplacesTheEarlierOne(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.SetDayNote(monday, "Inspection")

	ward.Roster.SetDayNote(monday, " Fire drill ")

	assert.Equal(t, []model.DayNote{{Date: apitest.ParseDate(monday), Text: "Fire drill"}}, ward.Roster.GetDetail().DayNotes)
}

func TestBlankTextDeletesTheDayNote(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.SetDayNote(monday, "Inspection")

	ward.Roster.SetDayNote(monday, "  ")

	assert.Empty(t, ward.Roster.GetDetail().DayNotes)
}

func TestUnchangedDayNoteIsNotAnEdit(t *testing.T) {
	ward := apitest.NewWard(t)
	expected := ward.Roster.SetDayNote(monday, "Inspection")

	actual := ward.Roster.SetDayNote(monday, "Inspection")

	assert.Equal(t, expected, actual)
}

func TestDayNoteThatDiffersFromExpectedTextIsKept(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.SetDayNote(monday, "Inspection")

	response := ward.Manager.Put(ward.Roster.Path("day-notes", monday), model.DayNoteUpdate{Text: "Fire drill", ExpectedText: new("")})

	response.RequireError(http.StatusConflict, model.ErrorCodeStaleDayNote)
	assert.Equal(t, "Inspection", ward.Roster.GetDetail().DayNotes[0].Text)
}

func TestExpectedTextMatchesTheDayNoteAsItWasTyped(t *testing.T) {
	ward := apitest.NewWard(t)
	typedText := "\u200bCafe\u0301 closed"
	ward.Roster.SetDayNote(monday, typedText)

	response := ward.Manager.Put(ward.Roster.Path("day-notes", monday), model.DayNoteUpdate{Text: "Open", ExpectedText: &typedText})

	response.RequireStatus(http.StatusOK)
}

func TestDayNoteLengthCountsCharacters(t *testing.T) {
	ward := apitest.NewWard(t)

	ward.Roster.SetDayNote(monday, strings.Repeat("夜", 200))
	response := ward.Manager.Put(ward.Roster.Path("day-notes", monday), model.DayNoteUpdate{Text: strings.Repeat("夜", 201)})

	response.RequireFieldError("text", "max")
}

func TestDayNoteOutsideTheRosterIsRefused(t *testing.T) {
	ward := apitest.NewWard(t)

	response := ward.Manager.Put(ward.Roster.Path("day-notes", "2027-02-08"), model.DayNoteUpdate{Text: "Inspection"})

	response.RequireFieldError("date", "within_roster")
}
