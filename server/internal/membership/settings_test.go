package membership_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

// setUpAda gives Ada a value in every work setting but the hours target.
func setUpAda(ward *apitest.Ward) model.Member {
	return updateMember(ward, ward.Ada.MembershipID, fields{
		"skillIds": []uuid.UUID{ward.AddSkill("Nurse")}, "shiftLimits": []model.ShiftLimit{{ShiftTypeID: ward.Night, MaxCount: 4}},
		"rules": fields{"maxConsecutiveNights": nil}, "startDate": "2027-01-04", "endDate": "2027-12-31", "phone": "07700 900123",
		"hourlyRate": 1300, "effectiveDate": monday,
	})
}

// addEntry adds a name-only member whose work settings differ from those of setUpAda.
func addEntry(ward *apitest.Ward) model.Member {
	return updateMember(ward, ward.AddMembersByName("Ada L")[0], fields{
		"skillIds": []uuid.UUID{ward.AddSkill("Driver")}, "shiftLimits": []model.ShiftLimit{{ShiftTypeID: ward.Morning}},
		"rules": fields{"maxConsecutiveDays": 3}, "phone": "020 7946 0958", "weeklyHoursTarget": 30,
	})
}

func linkAdaTo(ward *apitest.Ward, entry model.Member) model.Member {
	link := model.MemberLink{JoinedMembershipID: ward.Ada.MembershipID}
	return apitest.Decode[model.Member](ward.Manager.Post(ward.Path("members", entry.ID, "link"), link), http.StatusOK)
}

func unlinkEntry(ward *apitest.Ward, entry model.Member) model.Member {
	return apitest.Decode[model.Member](ward.Manager.Delete(ward.Path("members", entry.ID, "link")), http.StatusOK)
}

func TestLinkCombinesTheSettingsOfBothMembers(t *testing.T) {
	ward := apitest.NewWard(t)
	ada, entry := setUpAda(ward), addEntry(ward)

	actual := linkAdaTo(ward, entry)

	assert.ElementsMatch(t, append(ada.SkillIDs, entry.SkillIDs...), actual.SkillIDs)
	assert.ElementsMatch(t, append(ada.ShiftLimits, entry.ShiftLimits...), actual.ShiftLimits)
	expectedRules := model.WorkingRuleOverrides{MaxConsecutiveDays: entry.Rules.MaxConsecutiveDays, MaxConsecutiveNights: ada.Rules.MaxConsecutiveNights}
	assert.Equal(t, expectedRules, actual.Rules)
	expectedTerms := []model.Terms{
		{WeeklyHoursTarget: 30, FixedDays: []int{}},
		{EffectiveDate: new(apitest.ParseDate(monday)), WeeklyHoursTarget: 30, FixedDays: []int{}, HourlyRate: new(1300)},
	}
	assert.Equal(t, expectedTerms, actual.Terms)
	assert.Equal(t, []any{ada.StartDate, ada.EndDate, entry.Phone}, []any{actual.StartDate, actual.EndDate, actual.Phone})
}

func TestLinkKeepsTheEntrysDatesIfTheJoinersEndBeforeThem(t *testing.T) {
	ward := apitest.NewWard(t)
	setUpAda(ward)
	entry := updateMember(ward, addEntry(ward).ID, fields{"startDate": "2028-01-01"})

	actual := linkAdaTo(ward, entry)

	assert.Equal(t, entry.StartDate, actual.StartDate)
	assert.Nil(t, actual.EndDate)
}

func TestUnlinkGivesEachMemberTheirSettingsBack(t *testing.T) {
	ward := apitest.NewWard(t)
	ada, entry := setUpAda(ward), addEntry(ward)
	linkAdaTo(ward, entry)

	actual := unlinkEntry(ward, entry)

	assert.Equal(t, entry, actual)
	assert.Equal(t, ada, ward.GetMember(ada.ID))
}

func TestSettingsChangedWhileLinkedStayWithTheEntry(t *testing.T) {
	ward := apitest.NewWard(t)
	ada, entry, cookID := setUpAda(ward), addEntry(ward), ward.AddSkill("Cook")
	linkAdaTo(ward, entry)
	updateMember(ward, entry.ID, fields{"skillIds": append(ada.SkillIDs, cookID), "weeklyHoursTarget": 20})

	actual := unlinkEntry(ward, entry)

	assert.Equal(t, []uuid.UUID{cookID}, actual.SkillIDs)
	assert.Equal(t, []model.Terms{{WeeklyHoursTarget: 20, FixedDays: []int{}}}, actual.Terms)
}

func TestUnlinkOmitsASkillAndAShiftTypeDeletedMeanwhile(t *testing.T) {
	ward := apitest.NewWard(t)
	ada, entry := setUpAda(ward), addEntry(ward)
	linkAdaTo(ward, entry)
	ward.Manager.Delete(ward.Path("skills", ada.SkillIDs[0])).RequireStatus(http.StatusNoContent)
	ward.Manager.Delete(ward.Path("shift-types", ward.Night)).RequireStatus(http.StatusNoContent)

	unlinkEntry(ward, entry)

	assert.Empty(t, ward.GetMember(ada.ID).SkillIDs)
	assert.Empty(t, ward.GetMember(ada.ID).ShiftLimits)
}

func TestRemovalAndRestoreKeepEverySetting(t *testing.T) {
	ward := apitest.NewWard(t)
	expected := setUpAda(ward)

	ward.RemoveMember(expected.ID)
	ward.Manager.Post(ward.Path("members", expected.ID, "restore"), nil).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, ward.GetMember(expected.ID))
}

func TestAccountDeletionErasesOnlyTheContactDetailsOfAMember(t *testing.T) {
	ward := apitest.NewWard(t)
	expected := setUpAda(ward)

	ward.Ada.Delete("/me").RequireStatus(http.StatusNoContent)

	expected.UserID, expected.Email, expected.Phone = nil, nil, nil
	expected.Status, expected.Active, expected.Deletable, expected.LeftOn = model.MemberStatusLeft, false, true, &expected.JoinedOn
	assert.Equal(t, expected, ward.GetMember(expected.ID))
}

func TestStaffResponsesHoldNoPrivateSetting(t *testing.T) {
	ward := apitest.NewWard(t)
	setUpAda(ward)
	ward.Roster.Assign(ward.Ada.MembershipID, monday, ward.Morning)
	ward.Roster.Publish()

	for _, path := range []string{ward.Path(), ward.Path("colleagues"), ward.Path("publication", "latest")} {
		response := ward.Ben.Get(path)

		response.RequireStatus(http.StatusOK)
		assert.NotRegexp(t, `hourlyRate|terms|shiftLimits|07700 900123|2027-01-04|2027-12-31|"maxConsecutiveNights":null`, string(response.Body), path)
	}
}
