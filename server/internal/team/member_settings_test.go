package team_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

type fields = map[string]any

// formatTerms returns a line for each entry, such as "2027-01-11 20h 1300".
func formatTerms(history []model.Terms) []string {
	lines := make([]string, len(history))
	for index, entry := range history {
		lines[index] = fmt.Sprintf("%gh %d", entry.WeeklyHoursTarget, *entry.HourlyRate)
		if entry.EffectiveDate != nil {
			lines[index] = fmt.Sprint(entry.EffectiveDate, " ", lines[index])
		}
	}
	return lines
}

// Today is 25 January 2027.
func TestUpdatesChangeTheTerms(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	pastRise, futureRise := fields{"hourlyRate": 1300, "effectiveDate": "2027-01-11"}, fields{"hourlyRate": 1400, "effectiveDate": "2027-04-01"}
	longerHours := fields{"weeklyHoursTarget": 30, "effectiveDate": "2027-01-18"}
	for name, test := range map[string]struct {
		updates  []fields
		expected []string
	}{
		"a dated change keeps the earlier value": {[]fields{pastRise}, []string{"20h 1200", "2027-01-11 20h 1300"}},
		"a repeat adds nothing":                  {[]fields{futureRise, futureRise}, []string{"20h 1200", "2027-04-01 20h 1400"}},
		"a correction covers only the period of today's value": {
			[]fields{pastRise, futureRise, {"hourlyRate": 1350}}, []string{"20h 1200", "2027-01-11 20h 1350", "2027-04-01 20h 1400"},
		},
		"a correction crosses another field's change": {
			[]fields{longerHours, {"hourlyRate": 1250}}, []string{"20h 1250", "2027-01-18 30h 1250"},
		},
		"a backdated change lasts until the same field's next change": {
			[]fields{futureRise, longerHours, pastRise},
			[]string{"20h 1200", "2027-01-11 20h 1300", "2027-01-18 30h 1300", "2027-04-01 30h 1400"},
		},
		"the earlier value cancels a change": {
			[]fields{futureRise, {"hourlyRate": 1200, "effectiveDate": "2027-04-01"}}, []string{"20h 1200"},
		},
	} {
		membershipID := team.AddMembersByName("Hana")[0]
		updateMember(team, membershipID, fields{"weeklyHoursTarget": 20, "hourlyRate": 1200}).RequireStatus(http.StatusOK)

		for _, update := range test.updates {
			updateMember(team, membershipID, update).RequireStatus(http.StatusOK)
		}

		assert.Equal(t, test.expected, formatTerms(team.GetMember(membershipID).Terms), name)
	}
}

func TestFutureTermsBecomeThePlainFieldsOnTheirDate(t *testing.T) {
	ward := apitest.NewWard(t)
	update := fields{"weeklyHoursTarget": 16, "fixedDays": []int{6, 0}, "hourlyRate": 1260, "effectiveDate": "2027-02-01"}
	before := apitest.Decode[model.Member](updateMember(ward.Team, ward.Ada.MembershipID, update), http.StatusOK)

	ward.SetTime("2027-02-01T00:00:00Z")

	after := ward.GetMember(ward.Ada.MembershipID)
	assert.Equal(t, []any{0.0, []int{}, (*int)(nil)}, []any{before.WeeklyHoursTarget, before.FixedDays, before.HourlyRate})
	assert.Equal(t, []any{16.0, []int{0, 6}, new(1260)}, []any{after.WeeklyHoursTarget, after.FixedDays, after.HourlyRate})
}

func TestOwnRulesTellOffFromInherited(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	response := updateMember(team, team.Manager.MembershipID, fields{"rules": fields{"maxConsecutiveDays": 3, "minRestHours": nil}})

	assert.Contains(t, string(response.Body), `"rules":{"maxConsecutiveDays":3,"minRestHours":null}`)
}

func TestEmptyValuesClearTheSettings(t *testing.T) {
	ward := apitest.NewWard(t)
	expected := ward.GetMember(ward.Ada.MembershipID)
	updateMember(ward.Team, expected.ID, fields{
		"skillIds": []uuid.UUID{ward.AddSkill("Nurse")}, "shiftLimits": []model.ShiftLimit{{ShiftTypeID: ward.Night}},
		"rules": fields{"maxConsecutiveDays": 3}, "startDate": "2027-01-04", "endDate": "2027-12-31",
		"phone": "+44 (0)20 7946-0958 ext. 12", "hourlyRate": 1260,
	}).RequireStatus(http.StatusOK)

	updateMember(ward.Team, expected.ID, apitest.RawBody(
		`{"skillIds": [], "shiftLimits": [], "rules": {}, "startDate": null, "endDate": null, "phone": null, "hourlyRate": null}`,
	)).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, ward.GetMember(expected.ID))
}

func TestInvalidSettingNamesItsField(t *testing.T) {
	ward := apitest.NewWard(t)
	otherTeam := ward.Server.CreateTeam()
	for _, test := range []struct {
		update                      fields
		expectedField, expectedRule string
	}{
		{fields{"skillIds": []uuid.UUID{otherTeam.AddSkill("Nurse")}}, "skillIds", "unknown_id"},
		{fields{"shiftLimits": []model.ShiftLimit{{ShiftTypeID: otherTeam.AddShiftType(apitest.Night).ID}}}, "shiftLimits[0].shiftTypeId", "unknown_id"},
		{fields{"shiftLimits": []model.ShiftLimit{{ShiftTypeID: ward.Night}, {ShiftTypeID: ward.Night, MaxCount: 2}}}, "shiftLimits", "unique"},
		{fields{"startDate": "2027-03-02", "endDate": "2027-03-01"}, "endDate", "not_before"},
		{fields{"endDate": "0027-03-01"}, "endDate", "not_before"},
		{fields{"phone": "ask Ben"}, "phone", "phone"},
	} {
		updateMember(ward.Team, ward.Ada.MembershipID, test.update).RequireFieldError(test.expectedField, test.expectedRule)
	}
}

func TestCreatedMembersGetExistingAndNewSkillsInAnyCase(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	nurseID := team.AddSkill("Nurse")
	batch := model.MemberCreationBatch{Members: []model.MemberCreation{
		{DisplayName: "Hana", SkillNames: []string{"NURSE", "driver"}},
		{DisplayName: "Ivan", SkillNames: []string{"Driver", "DRIVER"}, Phone: new("07700 900123")},
	}}

	members := apitest.Decode[model.MemberList](team.Manager.Post(team.Path("members"), batch), http.StatusCreated).Members

	skills := apitest.Decode[model.SkillList](team.Manager.Get(team.Path("skills")), http.StatusOK).Skills
	assert.Equal(t, []model.Skill{{ID: nurseID, Name: "Nurse"}, {ID: skills[1].ID, Name: "Driver"}}, skills)
	assert.ElementsMatch(t, []uuid.UUID{nurseID, skills[1].ID}, members[0].SkillIDs)
	assert.Equal(t, []uuid.UUID{skills[1].ID}, members[1].SkillIDs)
	assert.Equal(t, new("07700 900123"), members[1].Phone)
}

func TestBatchWithATwentyFirstSkillAddsNothing(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	var batch model.MemberCreationBatch
	for index := range 21 {
		batch.Members = append(batch.Members, model.MemberCreation{DisplayName: "Hana", SkillNames: []string{fmt.Sprint("Skill ", index)}})
	}

	team.Manager.Post(team.Path("members"), batch).RequireLimitError(model.ExceededLimitNameSkills, 20)

	assert.Len(t, team.ListMembers(), 1)
	assert.Zero(t, server.CountRows("skills"))
}

func TestOnlyAPublishedShiftSetsHasPublishedShifts(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, "2027-02-01", ward.Morning)
	ward.Roster.Publish()

	ward.Roster.Assign(ward.Ben.MembershipID, "2027-02-01", ward.Morning)

	assert.True(t, ward.GetMember(ward.Ada.MembershipID).HasPublishedShifts)
	assert.False(t, ward.GetMember(ward.Ben.MembershipID).HasPublishedShifts)
}

func TestSecondRiseFromTheSameFutureDateIsStale(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	path := team.Path("members", team.AddMembersByName("Jo")[0])
	team.Manager.Patch(path, fields{"hourlyRate": 1200}).RequireStatus(http.StatusOK)
	buildRise := func(rate int) fields {
		return fields{"hourlyRate": rate, "effectiveDate": "2027-06-01", "expected": fields{"hourlyRate": 1200}}
	}
	team.Manager.Patch(path, buildRise(1300)).RequireStatus(http.StatusOK)

	response := team.Manager.Patch(path, buildRise(1400))

	response.RequireError(http.StatusConflict, model.ErrorCodeStaleRecord)
}
