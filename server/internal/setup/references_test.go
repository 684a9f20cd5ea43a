package setup_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

var oneEveryDay = []int{1, 1, 1, 1, 1, 1, 1}

// sendMorningNeeds makes Morning, the ward's first shift type, need one person with each of minimumSkillIDs.
func sendMorningNeeds(ward *apitest.Ward, requiredSkillID *uuid.UUID, minimumSkillIDs ...uuid.UUID) *apitest.Response {
	change := model.RequiredCountsChange{
		ShiftTypeID: ward.Morning, RequiredCounts: oneEveryDay, RequiredSkillID: requiredSkillID, SkillMinimums: []model.SkillMinimum{},
	}
	for _, skillID := range minimumSkillIDs {
		change.SkillMinimums = append(change.SkillMinimums, model.SkillMinimum{SkillID: skillID, Count: 1})
	}
	return ward.Manager.Patch(ward.Path("required-counts"), model.RequiredCountsUpdate{Changes: []model.RequiredCountsChange{change}})
}

func deleteSkill(ward *apitest.Ward, skillID uuid.UUID) {
	ward.Manager.Delete(ward.Path("skills", skillID)).RequireStatus(http.StatusNoContent)
}

func TestShiftTypeCannotNeedAnotherTeamsSkill(t *testing.T) {
	ward := apitest.NewWard(t)
	skillID := ward.Server.CreateTeam().AddSkill("Cook")
	creation := apitest.Morning
	creation.Name, creation.RequiredSkillID = "Kitchen", &skillID

	sendMorningNeeds(ward, &skillID).RequireFieldError("changes[0].requiredSkillId", "unknown_id")
	sendMorningNeeds(ward, nil, skillID).RequireFieldError("changes[0].skillMinimums[0].skillId", "unknown_id")
	ward.Manager.Post(ward.Path("shift-types"), creation).RequireFieldError("requiredSkillId", "unknown_id")
}

func TestDeletedSkillLeavesMembersTheirOtherSkills(t *testing.T) {
	ward := apitest.NewWard(t)
	nurseID, driverID := ward.AddSkill("Nurse", ward.Ada.MembershipID), ward.AddSkill("Driver", ward.Ada.MembershipID)

	deleteSkill(ward, nurseID)

	assert.Equal(t, []uuid.UUID{driverID}, ward.GetMember(ward.Ada.MembershipID).SkillIDs)
}

func TestDeletedSkillLeavesShiftTypesTheirOtherNeeds(t *testing.T) {
	ward := apitest.NewWard(t)
	nurseID, driverID := ward.AddSkill("Nurse"), ward.AddSkill("Driver")
	sendMorningNeeds(ward, &nurseID, nurseID, driverID).RequireStatus(http.StatusNoContent)
	expected := listShiftTypes(ward.Team)[0]
	expected.RequiredSkillID, expected.SkillMinimums = nil, []model.SkillMinimum{{SkillID: driverID, Count: 1}}

	deleteSkill(ward, nurseID)

	assert.Equal(t, expected, listShiftTypes(ward.Team)[0])
}

func TestPublishedRosterIsReadWithoutADeletedSkill(t *testing.T) {
	ward := apitest.NewWard(t)
	nurseID, driverID := ward.AddSkill("Nurse", ward.Ada.MembershipID), ward.AddSkill("Driver", ward.Ada.MembershipID)
	sendMorningNeeds(ward, &nurseID, nurseID, driverID).RequireStatus(http.StatusNoContent)
	ward.Roster.AddManagerShift().Publish()

	deleteSkill(ward, nurseID)

	snapshot := ward.ListLatestPublications(ward.Ben)[0].Snapshot
	assert.Equal(t, listShiftTypes(ward.Team), snapshot.ShiftTypes)
	assert.Contains(t, snapshot.Members, model.SnapshotMember{ID: ward.Ada.MembershipID, DisplayName: "Ada", SkillIDs: []uuid.UUID{driverID}})
	assert.Equal(t, model.RosterStatusPublished, ward.Roster.GetDetail().Status)
}

func TestDeletedShiftTypeLeavesMembersTheirOtherLimits(t *testing.T) {
	ward := apitest.NewWard(t)
	limits := []model.ShiftLimit{{ShiftTypeID: ward.Morning, MaxCount: 4}, {ShiftTypeID: ward.Night}}
	ward.Manager.Patch(ward.Path("members", ward.Ada.MembershipID), model.MemberUpdate{ShiftLimits: limits}).RequireStatus(http.StatusOK)

	archiveShiftType(ward.Team, ward.Night)

	assert.Equal(t, limits[:1], ward.GetMember(ward.Ada.MembershipID).ShiftLimits)
}

func TestDeletedShiftTypeLeavesSpecialDatesTheirOtherCounts(t *testing.T) {
	ward := apitest.NewWard(t)
	counts := []model.SpecialDateCount{{ShiftTypeID: ward.Morning, Count: 4}, {ShiftTypeID: ward.Night}}
	expected := ward.SetSpecialDate("2027-02-02", model.SpecialDateUpdate{Name: new("Open day"), RequiredCounts: counts})
	expected.RequiredCounts = counts[:1]

	archiveShiftType(ward.Team, ward.Night)

	assert.Equal(t, []model.SpecialDate{expected}, listSpecialDates(ward.Team, ""))
}

func TestDeletedShiftTypeDoesNotWidenDateAvailabilityToAnyShift(t *testing.T) {
	ward := apitest.NewWard(t)
	for date, shiftTypeIDs := range map[string][]uuid.UUID{"2027-02-02": {ward.Night}, "2027-02-03": {ward.Morning, ward.Night}, "2027-02-04": {}} {
		response := ward.Ada.Patch(ward.Path("date-availability"), model.DateAvailabilityUpdate{
			MembershipID: ward.Ada.MembershipID, Dates: []model.DateAvailabilityChange{{Date: apitest.ParseDate(date)}},
			Value: &model.DateAvailabilityValue{Kind: model.DateAvailabilityKindUnavailable, ShiftTypeIDs: shiftTypeIDs},
		})
		response.RequireStatus(http.StatusNoContent)
	}

	archiveShiftType(ward.Team, ward.Night)

	actual := map[string][]uuid.UUID{}
	response := ward.Ada.Get(ward.Path("date-availability") + "?startDate=2027-02-01&endDate=2027-02-07")
	for _, entry := range apitest.Decode[model.DateAvailabilityList](response, http.StatusOK).DateAvailability {
		actual[entry.Date.String()] = entry.ShiftTypeIDs
	}
	assert.Equal(t, map[string][]uuid.UUID{"2027-02-03": {ward.Morning}, "2027-02-04": {}}, actual)
}
