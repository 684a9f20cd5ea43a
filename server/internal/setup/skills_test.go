package setup_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func listSkillNames(team *apitest.Team) []string {
	names := []string{}
	for _, skill := range apitest.Decode[model.SkillList](team.Manager.Get(team.Path("skills")), http.StatusOK).Skills {
		names = append(names, skill.Name)
	}
	return names
}

func sendSkillNames(team *apitest.Team, names ...string) *apitest.Response {
	return team.Manager.Post(team.Path("skills", "batch"), model.SkillCreationBatch{Names: names})
}

func TestNewSkillIsLastInTheOrder(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	team.AddSkill("Nurse")

	team.AddSkill("Carer")

	assert.Equal(t, []string{"Nurse", "Carer"}, listSkillNames(team))
}

func TestSkillNameIsUniqueInAnyCase(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	team.AddSkill("Nurse")

	team.Manager.Post(team.Path("skills"), model.SkillCreation{Name: " NURSE "}).RequireFieldError("name", "unique")
}

func TestRepeatedSkillCreationStoresOneSkill(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	skillID := team.AddSkill("Nures")

	team.Manager.Post(team.Path("skills"), model.SkillCreation{ID: &skillID, Name: "Nurse"}).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"Nurse"}, listSkillNames(team))
}

func TestSkillIDOfAnotherTeamIsAConflict(t *testing.T) {
	server := apitest.NewServer(t)
	skillID, team := server.CreateTeam().AddSkill("Nurse"), server.CreateTeam()

	response := team.Manager.Post(team.Path("skills"), model.SkillCreation{ID: &skillID, Name: "Cook"})

	response.RequireError(http.StatusConflict, model.ErrorCodeIDConflict)
}

func TestSkillBatchReturnsTheExistingSkillForANameInUse(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	nurseID := team.AddSkill("Nurse")

	skills := apitest.Decode[model.SkillList](sendSkillNames(team, "Carer", "nurse"), http.StatusCreated).Skills

	assert.Equal(t, model.Skill{ID: nurseID, Name: "Nurse"}, skills[1])
	assert.Equal(t, []string{"Nurse", "Carer"}, listSkillNames(team))
}

func TestTeamHasAtMostTwentySkills(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	var names []string
	for index := range 19 {
		names = append(names, fmt.Sprint("Skill ", index))
	}
	sendSkillNames(team, names...).RequireStatus(http.StatusCreated)

	sendSkillNames(team, "Nurse", "Carer").RequireLimitError(model.ExceededLimitNameSkills, 20)

	assert.Equal(t, names, listSkillNames(team))
	sendSkillNames(team, "Nurse").RequireStatus(http.StatusCreated)
}

func TestStaleOrderKeepsANewSkillAndIgnoresADeletedOne(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	carerID, nurseID := team.AddSkill("Carer"), team.AddSkill("Nurse")
	team.AddSkill("Cook")

	order := model.SkillOrder{SkillIDs: []uuid.UUID{nurseID, uuid.New(), carerID}}
	team.Manager.Put(team.Path("skill-order"), order).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Nurse", "Carer", "Cook"}, listSkillNames(team))
}

func TestOrderThatAnotherManagerChangedIsStale(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	carerID, nurseID, cookID := team.AddSkill("Carer"), team.AddSkill("Nurse"), team.AddSkill("Cook")
	expected := model.FieldValues{"skillIds": []uuid.UUID{cookID, carerID, nurseID}}

	response := team.Manager.Put(team.Path("skill-order"), model.SkillOrder{SkillIDs: []uuid.UUID{nurseID, cookID, carerID}, Expected: expected})

	response.RequireError(http.StatusConflict, model.ErrorCodeStaleRecord)
}

func TestPublishedRosterIsReadWithThePresentSkills(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.AddManagerShift().Publish()
	revalidate := ward.CacheLatestPublications(ward.Ada)

	nurseID := ward.AddSkill("Nurse")

	revalidate().RequireStatus(http.StatusOK)
	assert.Equal(t, []model.Skill{{ID: nurseID, Name: "Nurse"}}, ward.ListLatestPublications(ward.Ada)[0].Snapshot.Skills)
}

func TestSkillUpdateChangesOnlyTheListedMembers(t *testing.T) {
	ward := apitest.NewWard(t)
	nurseID := ward.AddSkill("Nurse", ward.Manager.MembershipID, ward.Ada.MembershipID)

	update := model.SkillUpdate{AddedMembershipIDs: []uuid.UUID{ward.Ben.MembershipID}, RemovedMembershipIDs: []uuid.UUID{ward.Ada.MembershipID}}
	ward.Manager.Patch(ward.Path("skills", nurseID), update).RequireStatus(http.StatusOK)

	assert.Empty(t, ward.GetMember(ward.Ada.MembershipID).SkillIDs)
	assert.Equal(t, []uuid.UUID{nurseID}, ward.GetMember(ward.Ben.MembershipID).SkillIDs)
	assert.Equal(t, []uuid.UUID{nurseID}, ward.GetMember(ward.Manager.MembershipID).SkillIDs)
}

func TestSkillUpdateWithAnotherTeamsMemberChangesNothing(t *testing.T) {
	ward := apitest.NewWard(t)
	nurseID := ward.AddSkill("Nurse")
	membershipIDs := []uuid.UUID{ward.Ada.MembershipID, ward.Server.CreateTeam().Manager.MembershipID}

	response := ward.Manager.Patch(ward.Path("skills", nurseID), model.SkillUpdate{Name: new("RN"), AddedMembershipIDs: membershipIDs})

	response.RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
	assert.Equal(t, []string{"Nurse"}, listSkillNames(ward.Team))
	assert.Empty(t, ward.GetMember(ward.Ada.MembershipID).SkillIDs)
}

func TestNewSkillHolderInvalidatesColleaguesCaches(t *testing.T) {
	ward := apitest.NewWard(t)
	nurseID := ward.AddSkill("Nurse")
	ward.Roster.AddManagerShift().Publish()
	revalidate := ward.CacheLatestPublications(ward.Ben)

	update := model.SkillUpdate{AddedMembershipIDs: []uuid.UUID{ward.Ada.MembershipID}}
	ward.Manager.Patch(ward.Path("skills", nurseID), update).RequireStatus(http.StatusOK)

	revalidate().RequireStatus(http.StatusOK)
}
