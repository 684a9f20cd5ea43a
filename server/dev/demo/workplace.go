package demo

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"evenrota/internal/civil"
	"evenrota/internal/model"
)

// profile describes a member of a team that uses skills and pay.
type profile struct {
	member            person
	contract          model.Contract
	weeklyHoursTarget float64
	// hourlyRate is in pence.
	hourlyRate int
	skillNames []string
	// excludedShifts holds the initials of the shift types that the member never works.
	excludedShifts string
}

// addProfiles adds each member but the manager, and stores the profile with a phone number.
func (t *teamSeeder) addProfiles(profiles []profile) {
	for index, p := range profiles {
		if p.member != t.manager {
			t.admitMember(p.member)
		}
		update := model.MemberUpdate{Contract: &p.contract, WeeklyHoursTarget: &p.weeklyHoursTarget, Currency: new("GBP")}
		update.HourlyRate.Set(p.hourlyRate)
		// Ofcom reserves 07700 900000 to 900999 for fiction.
		update.Phone.Set(fmt.Sprintf("07700 9001%02d", index))
		for _, name := range p.skillNames {
			update.SkillIDs = append(update.SkillIDs, t.skillIDsByName[name])
		}
		for _, shiftTypeID := range t.listShiftTypeIDs(p.excludedShifts) {
			update.ShiftLimits = append(update.ShiftLimits, model.ShiftLimit{ShiftTypeID: shiftTypeID})
		}
		t.updateMember(p.member, update)
	}
}

func (t *teamSeeder) setPaySettings(weeklyBudgetPence nullable.Nullable[int]) {
	t.sendRequest(t.manager, http.MethodPatch, t.getPath(), model.TeamUpdate{Currency: new("GBP"), WeeklyBudget: weeklyBudgetPence}, nil)
}

func (t *teamSeeder) addSkill(name string) uuid.UUID {
	creation := model.SkillCreation{ID: new(uuid.New()), Name: name}
	t.postToTeam(t.manager, "skills", creation)
	t.skillIDsByName[name] = *creation.ID
	return *creation.ID
}

func (t *teamSeeder) setSpecialDate(date civil.Date, update model.SpecialDateUpdate) {
	t.sendRequest(t.manager, http.MethodPatch, t.getPath("special-dates", date.String()), update, nil)
}

// addDateAvailability applies to the shift types that have the initials, or to any if there are none.
func (t *teamSeeder) addDateAvailability(member person, kind model.DateAvailabilityKind, date civil.Date, initials string) {
	t.sendRequest(member, http.MethodPatch, t.getPath("date-availability"), model.DateAvailabilityUpdate{
		MembershipID: t.membershipIDsByPerson[member], Dates: []model.DateAvailabilityChange{{Date: date}},
		Value: &model.DateAvailabilityValue{Kind: kind, ShiftTypeIDs: t.listShiftTypeIDs(initials)},
	}, nil)
}

func (t *teamSeeder) listShiftTypeIDs(initials string) []uuid.UUID {
	ids := []uuid.UUID{}
	for _, initial := range initials {
		ids = append(ids, *t.shiftTypeIDsByInitial[initial])
	}
	return ids
}
