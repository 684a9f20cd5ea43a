package setup_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func sendMemberPatterns(ward *apitest.Ward, expectedPatternID, patternID *uuid.UUID, members ...*apitest.Member) *apitest.Response {
	update := model.MemberPatternsUpdate{Expected: model.FieldValues{}}
	for _, member := range members {
		update.Changes = append(update.Changes, model.MemberPatternChange{MembershipID: member.MembershipID, PatternID: patternID})
		update.Expected[member.MembershipID.String()] = expectedPatternID
	}
	return ward.Manager.Patch(ward.Path("member-patterns"), update)
}

// assignNewPattern gives the member a new pattern with the offset 2, and returns its id.
func assignNewPattern(ward *apitest.Ward, member *apitest.Member) *uuid.UUID {
	patternID := ward.AddPattern("Nights", &ward.Night, nil, nil).ID
	sendMemberPatterns(ward, nil, &patternID, member).RequireStatus(http.StatusNoContent)
	ward.Manager.Patch(ward.Path("members", member.MembershipID), model.MemberUpdate{PatternOffsetDays: new(2)}).RequireStatus(http.StatusOK)
	return &patternID
}

func TestSeveralMembersGetAPatternInOneRequest(t *testing.T) {
	ward := apitest.NewWard(t)
	patternID := ward.AddPattern("Mornings", &ward.Morning).ID

	sendMemberPatterns(ward, nil, &patternID, ward.Ada, ward.Ben).RequireStatus(http.StatusNoContent)

	assert.Equal(t, &patternID, ward.GetMember(ward.Ada.MembershipID).PatternID)
	assert.Equal(t, &patternID, ward.GetMember(ward.Ben.MembershipID).PatternID)
}

func TestRemovingAMembersPatternResetsTheOffset(t *testing.T) {
	ward := apitest.NewWard(t)
	patternID := assignNewPattern(ward, ward.Ada)

	sendMemberPatterns(ward, patternID, nil, ward.Ada).RequireStatus(http.StatusNoContent)

	actual := ward.GetMember(ward.Ada.MembershipID)
	assert.Nil(t, actual.PatternID)
	assert.Zero(t, actual.PatternOffsetDays)
}

func TestRepeatedMemberPatternKeepsTheOffset(t *testing.T) {
	ward := apitest.NewWard(t)
	patternID := assignNewPattern(ward, ward.Ada)

	sendMemberPatterns(ward, nil, patternID, ward.Ada).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 2, ward.GetMember(ward.Ada.MembershipID).PatternOffsetDays)
}

func TestStaleMemberPatternChangesNoMember(t *testing.T) {
	ward := apitest.NewWard(t)
	patternID := ward.AddPattern("Mornings", &ward.Morning).ID
	assignNewPattern(ward, ward.Ben)

	sendMemberPatterns(ward, nil, &patternID, ward.Ada, ward.Ben).RequireError(http.StatusConflict, model.ErrorCodeStaleRecord)

	assert.Nil(t, ward.GetMember(ward.Ada.MembershipID).PatternID)
}

func TestDeletedPatternCannotBeAssigned(t *testing.T) {
	ward := apitest.NewWard(t)

	sendMemberPatterns(ward, nil, new(uuid.New()), ward.Ada).RequireError(http.StatusNotFound, model.ErrorCodeNotFound)
}

func TestChangeWithAnOffsetReplacesTheStoredOne(t *testing.T) {
	ward := apitest.NewWard(t)
	change := model.MemberPatternChange{MembershipID: ward.Ada.MembershipID, PatternID: assignNewPattern(ward, ward.Ada), OffsetDays: new(0)}

	update := model.MemberPatternsUpdate{Changes: []model.MemberPatternChange{change}}
	ward.Manager.Patch(ward.Path("member-patterns"), update).RequireStatus(http.StatusNoContent)

	assert.Zero(t, ward.GetMember(ward.Ada.MembershipID).PatternOffsetDays)
}
