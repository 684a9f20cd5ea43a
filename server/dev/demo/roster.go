package demo

import (
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"

	"evenrota/internal/civil"
	"evenrota/internal/model"
)

// A schedule has one character for each day of a roster. Spaces separate the weeks.
type schedule map[person]string

// rosterSeeder edits and publishes one roster.
type rosterSeeder struct {
	*teamSeeder
	path        string
	state       model.RosterState
	publication model.Publication
}

func (t *teamSeeder) createEmptyRoster(startDate civil.Date) *rosterSeeder {
	rosterID := uuid.New()
	t.postToTeam(t.manager, "rosters", model.RosterCreation{ID: &rosterID, StartDate: startDate, Weeks: weeksInRoster})
	return &rosterSeeder{teamSeeder: t, path: "/rosters/" + rosterID.String()}
}

// createNextRoster leaves an empty roster after the current one, on which to try Auto-fill.
func (t *teamSeeder) createNextRoster() {
	t.createEmptyRoster(t.getDate(weeksInRoster+1, time.Monday))
}

// publishHistory publishes rows as each roster before the current one, and has readers acknowledge it.
func (t *teamSeeder) publishHistory(rows schedule, readers ...person) {
	for rosterIndex := range pastRosterCount {
		startDate := t.getHistoryStartDate().AddDays(rosterIndex * daysInRoster)
		t.setClockToDate(startDate.AddDays(-5))
		roster := t.createRoster(startDate, rows)
		roster.publishVersion()
		roster.acknowledgeVersion(readers...)
	}
}

func (t *teamSeeder) createRoster(startDate civil.Date, rows schedule) *rosterSeeder {
	r := t.createEmptyRoster(startDate)
	var changes []model.AssignmentChange
	for member, row := range rows {
		for dayIndex, initial := range strings.ReplaceAll(row, " ", "") {
			if initial != dayOff {
				changes = append(changes, r.buildChange(member, startDate.AddDays(dayIndex), dayOff, initial))
			}
		}
	}
	r.submitEdit(changes...)
	return r
}

func (r *rosterSeeder) changeShift(member person, date civil.Date, previousInitial, initial rune) {
	r.submitEdit(r.buildChange(member, date, previousInitial, initial))
}

func (r *rosterSeeder) buildChange(member person, date civil.Date, previousInitial, initial rune) model.AssignmentChange {
	return model.AssignmentChange{
		MembershipID:        r.membershipIDsByPerson[member],
		Date:                date,
		ExpectedShiftTypeID: r.shiftTypeIDsByInitial[previousInitial],
		ShiftTypeID:         r.shiftTypeIDsByInitial[initial],
	}
}

func (r *rosterSeeder) submitEdit(changes ...model.AssignmentChange) {
	r.sendRequest(r.manager, http.MethodPatch, r.path+"/assignments", model.RosterEdit{Changes: changes}, &r.state)
}

func (r *rosterSeeder) setDayNote(date civil.Date, text string) {
	edit := model.RosterEdit{NoteChanges: []model.NoteChange{{Date: date, Text: text}}}
	r.sendRequest(r.manager, http.MethodPatch, r.path+"/assignments", edit, &r.state)
}

func (r *rosterSeeder) publishVersion() {
	r.sendRequest(r.manager, http.MethodPost, r.path+"/publish", model.PublishRequest{ExpectedRevision: r.state.Revision}, &r.publication)
}

// acknowledgeVersion has members read their notifications and acknowledge, one after another over some hours.
func (r *rosterSeeder) acknowledgeVersion(members ...person) {
	for _, member := range members {
		r.clock.Advance(47 * time.Minute)
		r.readNotifications(member, r.team.ID)
		r.sendRequest(member, http.MethodPost, fmt.Sprintf("/publications/%s/ack", r.publication.ID), nil, nil)
	}
}
