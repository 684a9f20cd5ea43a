package roster_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func sendNoteChange(ward *apitest.Ward, date, expectedText, text string) *apitest.Response {
	change := model.NoteChange{Date: apitest.ParseDate(date), ExpectedText: expectedText, Text: text}
	return ward.Roster.SendEdit(model.RosterEdit{NoteChanges: []model.NoteChange{change}})
}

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

	response := sendNoteChange(ward, monday, "", "Fire drill")

	response.RequireError(http.StatusConflict, model.ErrorCodeStaleDayNote)
	assert.Equal(t, "Inspection", ward.Roster.GetDetail().DayNotes[0].Text)
}

func TestExpectedTextMatchesTheDayNoteAsItWasTyped(t *testing.T) {
	ward := apitest.NewWard(t)
	typedText := "\u200bCafe\u0301 closed"
	ward.Roster.SetDayNote(monday, typedText)

	response := sendNoteChange(ward, monday, typedText, "Open")

	response.RequireStatus(http.StatusOK)
}

func TestDayNoteLengthCountsCharacters(t *testing.T) {
	ward := apitest.NewWard(t)

	ward.Roster.SetDayNote(monday, strings.Repeat("夜", 200))
	response := sendNoteChange(ward, tuesday, "", strings.Repeat("夜", 201))

	response.RequireFieldError("noteChanges[0].text", "max")
}

func TestDayNoteOutsideTheRosterIsRefused(t *testing.T) {
	ward := apitest.NewWard(t)

	response := sendNoteChange(ward, "2027-02-08", "", "Inspection")

	response.RequireFieldError("noteChanges[0].date", "within_roster")
}

func TestEditRefusesARepeatedNoteDate(t *testing.T) {
	ward := apitest.NewWard(t)
	change := model.NoteChange{Date: apitest.ParseDate(monday), Text: "Inspection"}

	response := ward.Roster.SendEdit(model.RosterEdit{NoteChanges: []model.NoteChange{change, change}})

	response.RequireFieldError("noteChanges[1].date", "unique")
}
