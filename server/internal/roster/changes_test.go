package roster_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func getChanges(ward *apitest.Ward) model.RosterChanges {
	return apitest.Decode[model.RosterChanges](ward.Manager.Get(ward.Roster.Path("changes")), http.StatusOK)
}

func newSummary(shiftTypeID uuid.UUID, shiftType model.ShiftTypeCreation) *model.ShiftSummary {
	return &model.ShiftSummary{ShiftTypeID: shiftTypeID, Name: shiftType.Name, Start: shiftType.Start, End: shiftType.End}
}

func newShiftChange(kind model.ShiftChangeKind, member *apitest.Member, date string, before, after *model.ShiftSummary) model.ShiftChange {
	return model.ShiftChange{Kind: kind, MembershipID: member.MembershipID, Date: apitest.ParseDate(date), Before: before, After: after}
}

func TestChangesAreEmptyBeforeTheFirstPublish(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)

	expected := model.RosterChanges{Revision: 1, ShiftChanges: []model.ShiftChange{}, DayNoteChanges: []model.DayNoteChange{}}
	assert.Equal(t, expected, getChanges(ward))
}

func TestChangesListAddedChangedAndRemovedShiftsByDate(t *testing.T) {
	ward := apitest.NewWard(t)
	for _, date := range []string{monday, tuesday, sunday} {
		ward.Roster.Assign(ward.Ada.MembershipID, date, ward.Morning)
	}
	ward.Roster.Publish()

	ward.Roster.Assign(ward.Ben.MembershipID, wednesday, ward.Night)
	ward.Roster.Assign(ward.Ada.MembershipID, tuesday, ward.Night)
	ward.Roster.Clear(ward.Ada.MembershipID, monday)

	morning, night := newSummary(ward.Morning, apitest.Morning), newSummary(ward.Night, apitest.Night)
	expected := []model.ShiftChange{
		newShiftChange(model.ShiftChangeKindRemoved, ward.Ada, monday, morning, nil),
		newShiftChange(model.ShiftChangeKindReplaced, ward.Ada, tuesday, morning, night),
		newShiftChange(model.ShiftChangeKindAdded, ward.Ben, wednesday, nil, night),
	}
	assert.Equal(t, expected, getChanges(ward).ShiftChanges)
}

func TestChangesListARetimedShiftWithBothTimes(t *testing.T) {
	ward := newPublishedWard(t)

	retimeNight(ward, "21:00", "07:00")

	retimed := &model.ShiftSummary{ShiftTypeID: ward.Night, Name: "Night", Start: "21:00", End: "07:00"}
	expected := []model.ShiftChange{newShiftChange(model.ShiftChangeKindRetimed, ward.Ada, monday, newSummary(ward.Night, apitest.Night), retimed)}
	assert.Equal(t, expected, getChanges(ward).ShiftChanges)
}

func TestChangesListDayNotes(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.SetDayNote(monday, "Inspection")
	ward.Roster.AddManagerShift().Publish()

	ward.Roster.SetDayNote(monday, "")
	ward.Roster.SetDayNote(sunday, "Inspection")

	expected := []model.DayNoteChange{
		{Date: apitest.ParseDate(monday), Before: "Inspection"},
		{Date: apitest.ParseDate(sunday), After: "Inspection"},
	}
	assert.Equal(t, expected, getChanges(ward).DayNoteChanges)
}

func TestChangesReportANewTimeZone(t *testing.T) {
	ward := newPublishedWard(t)

	setTimeZone(ward, "Europe/Paris")

	assert.True(t, getChanges(ward).TimeZoneChanged)
}
