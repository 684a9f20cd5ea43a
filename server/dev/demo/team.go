package demo

import (
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"

	"evenrota/internal/billing"
	"evenrota/internal/civil"
	"evenrota/internal/model"
)

// dayOff is the character for an empty cell. Any other character in a schedule is a shift type's initial.
const dayOff = '-'

// teamSeeder fills one team, as its manager unless a method takes a caller.
type teamSeeder struct {
	*seeder
	manager               person
	team                  model.TeamDetail
	membershipIDsByPerson map[person]uuid.UUID
	shiftTypeIDsByInitial map[rune]*uuid.UUID
	skillIDsByName        map[string]uuid.UUID
}

func (s *seeder) createTeam(manager person, name string) *teamSeeder {
	t := &teamSeeder{
		seeder: s, manager: manager, shiftTypeIDsByInitial: map[rune]*uuid.UUID{dayOff: nil}, skillIDsByName: map[string]uuid.UUID{},
	}
	s.sendRequest(manager, http.MethodPost, "/teams", model.TeamCreation{Name: name, TimeZone: timeZone}, &t.team)
	t.membershipIDsByPerson = map[person]uuid.UUID{manager: t.team.MembershipID}
	return t
}

func (t *teamSeeder) getPath(segments ...string) string {
	return strings.Join(append([]string{"/teams", t.team.ID.String()}, segments...), "/")
}

func (t *teamSeeder) postToTeam(caller person, path string, body any) {
	t.sendRequest(caller, http.MethodPost, t.getPath(path), body, nil)
}

func (t *teamSeeder) grantPro(until civil.Date) {
	if t.err == nil {
		t.err = billing.GrantPro(t.ctx, t.pool, t.team.ID, until)
	}
}

// admitMember joins with the invite code, or adds by name someone who has no account.
func (t *teamSeeder) admitMember(member person) {
	if _, hasAccount := t.tokensByPerson[member]; hasAccount {
		var joined model.Team
		t.sendRequest(member, http.MethodPost, "/teams/join", model.JoinRequest{Code: model.GetOrDefault(t.team.InviteCode, "")}, &joined)
		t.membershipIDsByPerson[member] = joined.MembershipID
		t.readNotifications(t.manager, t.team.ID)
	} else {
		creation := model.MemberCreation{ID: new(uuid.New()), DisplayName: string(member)}
		t.postToTeam(t.manager, "members", model.MemberCreationBatch{Members: []model.MemberCreation{creation}})
		t.membershipIDsByPerson[member] = *creation.ID
	}
}

func (t *teamSeeder) addMember(member person, contract model.Contract, weeklyHoursTarget float64) {
	t.admitMember(member)
	t.updateMember(member, model.MemberUpdate{Contract: &contract, WeeklyHoursTarget: &weeklyHoursTarget})
}

func (t *teamSeeder) updateMember(member person, update model.MemberUpdate) {
	t.sendRequest(t.manager, http.MethodPatch, t.getPath("members", t.membershipIDsByPerson[member].String()), update, nil)
}

func (t *teamSeeder) addShiftTypes(creations []model.ShiftTypeCreation) {
	for _, creation := range creations {
		creation.ID = new(uuid.New())
		t.postToTeam(t.manager, "shift-types", creation)
		t.shiftTypeIDsByInitial[rune(creation.Name[0])] = creation.ID
	}
}

func (t *teamSeeder) addPattern(name, cycle string, offsetDaysByMember map[person]int) {
	creation := model.PatternCreation{ID: new(uuid.New()), Name: name, AnchorDate: t.getDate(1, time.Monday)}
	for _, initial := range cycle {
		creation.Cycle = append(creation.Cycle, t.shiftTypeIDsByInitial[initial])
	}
	t.postToTeam(t.manager, "patterns", creation)
	for member, offsetDays := range offsetDaysByMember {
		update := model.MemberUpdate{PatternOffsetDays: &offsetDays}
		update.PatternID.Set(*creation.ID)
		t.updateMember(member, update)
	}
}

func (t *teamSeeder) addAvailability(member person, kind model.AvailabilityKind, weekday time.Weekday, from, to string) {
	t.postToTeam(member, "availability", model.AvailabilityCreation{
		MembershipID: t.membershipIDsByPerson[member], Kind: kind, Weekday: int(weekday), From: from, To: to,
	})
}

// addAnnualLeave creates approved leave if caller is the manager, and a request otherwise.
func (t *teamSeeder) addAnnualLeave(caller, member person, startDate civil.Date, dayCount int) {
	t.postToTeam(caller, "leave", model.LeaveCreation{
		MembershipID: t.membershipIDsByPerson[member], Type: model.LeaveTypeAnnual,
		StartDate: startDate, EndDate: startDate.AddDays(dayCount - 1),
	})
}

// requestShift sends creation for the shift type that has the initial, and returns the request's id.
func (t *teamSeeder) requestShift(caller person, initial rune, creation model.ShiftRequestCreation) uuid.UUID {
	creation.ID, creation.ShiftTypeID = new(uuid.New()), *t.shiftTypeIDsByInitial[initial]
	t.postToTeam(caller, "shift-requests", creation)
	return *creation.ID
}

func (t *teamSeeder) acceptShiftRequest(caller person, requestID uuid.UUID) {
	t.postToTeam(caller, fmt.Sprintf("shift-requests/%s/accept", requestID), nil)
}
