package apitest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"evenrota/internal/model"
)

// Roster arranges one roster as its team's manager. Dates are YYYY-MM-DD literals.
type Roster struct {
	ID uuid.UUID

	team *Team
}

// AddRoster creates an empty draft.
func (t *Team) AddRoster(startDate string, weeks int) *Roster {
	t.server.t.Helper()
	creation := model.RosterCreation{StartDate: ParseDate(startDate), Weeks: weeks}
	roster, err := t.server.Services.Rosters.Create(t.server.t.Context(), t.Manager.User.ID, t.ID, creation)
	require.NoError(t.server.t, err)
	return &Roster{roster.ID, t}
}

// ListLatestPublications returns the current versions as member sees them.
func (t *Team) ListLatestPublications(member *Member) []model.Publication {
	t.server.t.Helper()
	return Decode[model.PublicationList](member.Get(t.Path("publication", "latest")), http.StatusOK).Publications
}

// CacheLatestPublications is CacheResponse for the current versions, as member sees them.
func (t *Team) CacheLatestPublications(member *Member) (revalidate func() *Response) {
	return member.CacheResponse(t.Path("publication", "latest"))
}

// Acknowledge acknowledges a publication as the member.
func (m *Member) Acknowledge(publicationID uuid.UUID) model.Acknowledgment {
	m.server.t.Helper()
	return Decode[model.Acknowledgment](m.Post(JoinPath("publications", publicationID, "ack"), nil), http.StatusOK)
}

// Path returns /rosters/{rosterId}, followed by segments as in JoinPath.
func (r *Roster) Path(segments ...any) string {
	return JoinPath("rosters", r.ID) + JoinPath(segments...)
}

// GetDetail returns the roster with its working copy.
func (r *Roster) GetDetail() model.RosterDetail {
	r.team.server.t.Helper()
	return Decode[model.RosterDetail](r.team.Manager.Get(r.Path()), http.StatusOK)
}

// SendEdit sends an edit, which may be refused.
func (r *Roster) SendEdit(edit model.RosterEdit) *Response {
	return r.team.Manager.Patch(r.Path("assignments"), edit)
}

// SendChanges sends an edit that has only changes.
func (r *Roster) SendChanges(changes ...model.AssignmentChange) *Response {
	return r.SendEdit(model.RosterEdit{Changes: changes})
}

// Assign fills a cell, replacing what it holds.
func (r *Roster) Assign(membershipID uuid.UUID, date string, shiftTypeID uuid.UUID) model.RosterState {
	r.team.server.t.Helper()
	return r.setCell(model.AssignmentChange{MembershipID: membershipID, Date: ParseDate(date), ShiftTypeID: &shiftTypeID})
}

// Clear empties a cell.
func (r *Roster) Clear(membershipID uuid.UUID, date string) model.RosterState {
	r.team.server.t.Helper()
	return r.setCell(model.AssignmentChange{MembershipID: membershipID, Date: ParseDate(date)})
}

// SetDayNote sets a day's note, or deletes it if text is empty.
func (r *Roster) SetDayNote(date, text string) model.RosterState {
	r.team.server.t.Helper()
	change := model.NoteChange{Date: ParseDate(date), Text: text}
	for _, note := range r.loadDetail().DayNotes {
		if note.Date == change.Date {
			change.ExpectedText = note.Text
		}
	}
	return Decode[model.RosterState](r.SendEdit(model.RosterEdit{NoteChanges: []model.NoteChange{change}}), http.StatusOK)
}

// SendPublish sends a publish request, which may be refused.
func (r *Roster) SendPublish(expectedRevision int) *Response {
	return r.team.Manager.Post(r.Path("publish"), model.PublishRequest{ExpectedRevision: expectedRevision})
}

// AddManagerShift gives the manager a shift on the roster's last date, because an empty roster cannot be
// published. It adds the shift type Morning to a team that has none, and returns the roster.
func (r *Roster) AddManagerShift() *Roster {
	r.team.server.t.Helper()
	shiftTypes := Decode[model.ShiftTypeList](r.team.Manager.Get(r.team.Path("shift-types")), http.StatusOK).ShiftTypes
	if len(shiftTypes) == 0 {
		shiftTypes = append(shiftTypes, r.team.AddShiftType(Morning))
	}
	r.Assign(r.team.Manager.MembershipID, r.loadDetail().EndDate.String(), shiftTypes[0].ID)
	return r
}

// Publish publishes the current revision.
func (r *Roster) Publish() model.PublishResult {
	r.team.server.t.Helper()
	return Decode[model.PublishResult](r.SendPublish(r.loadDetail().Revision), http.StatusOK)
}

// loadDetail is GetDetail without HTTP, for a step that only needs the expected values of its write.
func (r *Roster) loadDetail() model.RosterDetail {
	server := r.team.server
	server.t.Helper()
	detail, err := server.Services.Rosters.Get(server.t.Context(), r.team.Manager.User.ID, r.ID)
	require.NoError(server.t, err)
	return detail
}

func (r *Roster) setCell(change model.AssignmentChange) model.RosterState {
	r.team.server.t.Helper()
	for _, assignment := range r.loadDetail().Assignments {
		if assignment.MembershipID == change.MembershipID && assignment.Date == change.Date {
			change.ExpectedShiftTypeID = &assignment.ShiftTypeID
		}
	}
	return Decode[model.RosterState](r.SendChanges(change), http.StatusOK)
}
