package shiftrequest_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/civil"
	"evenrota/internal/model"
)

// mondayNightExclusions each keep Cai from working Ada's Night on Monday.
var mondayNightExclusions = map[string]func(ward fixture){
	"a required skill": func(ward fixture) {
		skillID := ward.AddSkill("Nurse", ward.Ada.MembershipID, ward.Ben.MembershipID)
		ward.updateShiftType(ward.Night, model.ShiftTypeUpdate{RequiredSkillID: nullable.NewNullableWithValue(skillID)})
	},
	"a shift limit of 0": func(ward fixture) {
		ward.updateCai(model.MemberUpdate{ShiftLimits: []model.ShiftLimit{{ShiftTypeID: ward.Night}}})
	},
	"a later start date": func(ward fixture) {
		ward.updateCai(model.MemberUpdate{StartDate: nullable.NewNullableWithValue(apitest.ParseDate(tuesday))})
	},
}

func (f fixture) updateCai(update model.MemberUpdate) {
	f.Manager.Patch(f.Path("members", f.Cai.MembershipID), update).RequireStatus(http.StatusOK)
}

// leaveWednesdayWithoutNurse fills Wednesday's Evening with Ben, and makes it need a nurse, which only Cai is.
func (f fixture) leaveWednesdayWithoutNurse() {
	f.Roster.Assign(f.Ben.MembershipID, wednesday, f.Evening)
	f.Roster.Publish()
	minimum := model.SkillMinimum{SkillID: f.AddSkill("Nurse", f.Cai.MembershipID), Count: 1}
	f.updateShiftType(f.Evening, model.ShiftTypeUpdate{SkillMinimums: []model.SkillMinimum{minimum}})
}

func TestOfferReachesOnlyThoseWhoCanWorkIt(t *testing.T) {
	for name, excludeCai := range mondayNightExclusions {
		t.Run(name, func(t *testing.T) {
			ward := newFixture(t)
			excludeCai(ward)

			offer := ward.createOffer()

			assert.Len(t, ward.listMessages(ward.Ben), 1)
			assert.Empty(t, ward.listMessages(ward.Cai))
			assert.Empty(t, ward.listRequests(ward.Cai))
			ward.sendAction(ward.Cai, "accept", offer).RequireError(http.StatusConflict, model.ErrorCodeShiftUnavailable)
		})
	}
}

func TestOverviewListsWhatTheCallerCannotWork(t *testing.T) {
	ward := newFixture(t)
	ward.updateCai(model.MemberUpdate{
		ShiftLimits: []model.ShiftLimit{{ShiftTypeID: ward.Night}, {ShiftTypeID: ward.Evening, MaxCount: 2}},
		EndDate:     nullable.NewNullableWithValue(apitest.ParseDate("2027-02-06")),
	})

	overview := apitest.Decode[model.ShiftRequestOverview](ward.Cai.Get(ward.Path("shift-requests")), http.StatusOK)

	assert.Equal(t, []uuid.UUID{ward.Night}, overview.ExcludedShiftTypeIDs)
	assert.Equal(t, []civil.Date{apitest.ParseDate("2027-02-07")}, overview.ExcludedDates)
}

func TestSwapProposalDoesNotRevealTheColleaguesShiftLimit(t *testing.T) {
	ward := newFixture(t)
	ward.Roster.Assign(ward.Cai.MembershipID, friday, ward.Morning)
	ward.Roster.Publish()
	ward.updateCai(model.MemberUpdate{ShiftLimits: []model.ShiftLimit{{ShiftTypeID: ward.Night}}})

	ward.sendCreation(ward.Ada, ward.buildSwap(ward.Cai.MembershipID, friday)).RequireStatus(http.StatusCreated)
}

func TestExcludedShiftCannotBeClaimed(t *testing.T) {
	ward := newFixture(t)
	ward.updateCai(model.MemberUpdate{ShiftLimits: []model.ShiftLimit{{ShiftTypeID: ward.Evening}}})

	ward.sendCreation(ward.Cai, ward.buildClaim(wednesday)).RequireError(http.StatusConflict, model.ErrorCodeShiftUnavailable)
}

func TestSkillGapCannotBeClaimedWithoutTheSkill(t *testing.T) {
	ward := newFixture(t)
	ward.leaveWednesdayWithoutNurse()

	ward.sendCreation(ward.Ada, ward.buildClaim(wednesday)).RequireError(http.StatusConflict, model.ErrorCodeShiftUnavailable)
}

func TestClaimOfASkillGapIsApprovedAboveTheHeadCount(t *testing.T) {
	ward := newFixture(t)
	ward.leaveWednesdayWithoutNurse()

	actual := ward.runAction(ward.Manager, "approve", ward.createClaim(ward.Cai))

	assert.Equal(t, model.ShiftRequestStatusCompleted, actual.Status)
}

func TestClaimLapsesWhenItsDateIsClosed(t *testing.T) {
	ward := newFixture(t)
	claim := ward.createClaim(ward.Cai)

	ward.SetSpecialDate(wednesday, model.SpecialDateUpdate{RequiredCounts: []model.SpecialDateCount{{ShiftTypeID: ward.Evening}}})

	assert.Equal(t, new(model.LapseReasonShiftNotNeeded), ward.getRequest(claim).LapseReason)
}

func TestClaimLapsesWhenAMemberOnTheShiftGainsTheMissingSkill(t *testing.T) {
	ward := newFixture(t)
	ward.leaveWednesdayWithoutNurse()
	claim := ward.createClaim(ward.Cai)

	update := model.MemberUpdate{SkillIDs: ward.GetMember(ward.Cai.MembershipID).SkillIDs}
	ward.Manager.Patch(ward.Path("members", ward.Ben.MembershipID), update).RequireStatus(http.StatusOK)

	assert.Equal(t, model.ShiftRequestStatusLapsed, ward.getRequest(claim).Status)
}
