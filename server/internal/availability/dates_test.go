package availability_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

const marchFilter = "?startDate=2027-03-01&endDate=2027-03-31"

func buildDateValue(kind model.DateAvailabilityKind, shiftTypeIDs ...uuid.UUID) *model.DateAvailabilityValue {
	return &model.DateAvailabilityValue{Kind: kind, ShiftTypeIDs: append([]uuid.UUID{}, shiftTypeIDs...)}
}

// buildDateUpdate covers dayCount dates from 1 March.
func buildDateUpdate(membershipID uuid.UUID, dayCount int, expectedValue, value *model.DateAvailabilityValue) model.DateAvailabilityUpdate {
	update := model.DateAvailabilityUpdate{MembershipID: membershipID, Value: value}
	for index := range dayCount {
		update.Dates = append(update.Dates,
			model.DateAvailabilityChange{Date: apitest.ParseDate("2027-03-01").AddDays(index), ExpectedValue: expectedValue})
	}
	return update
}

func sendDates(ward *apitest.Ward, caller *apitest.Member, update model.DateAvailabilityUpdate) *apitest.Response {
	return caller.Patch(ward.Path("date-availability"), update)
}

func setFirstOfMarch(ward *apitest.Ward, caller *apitest.Member, membershipID uuid.UUID, value *model.DateAvailabilityValue) {
	sendDates(ward, caller, buildDateUpdate(membershipID, 1, nil, value)).RequireStatus(http.StatusNoContent)
}

func fetchDates(ward *apitest.Ward, caller *apitest.Member, filter string) []model.DateAvailability {
	return apitest.Decode[model.DateAvailabilityList](caller.Get(ward.Path("date-availability")+filter), http.StatusOK).DateAvailability
}

func fetchKindsByMember(ward *apitest.Ward) map[uuid.UUID][]model.DateAvailabilityKind {
	kindsByMember := map[uuid.UUID][]model.DateAvailabilityKind{}
	for _, entry := range fetchDates(ward, ward.Manager, marchFilter) {
		kindsByMember[entry.MembershipID] = append(kindsByMember[entry.MembershipID], entry.Kind)
	}
	return kindsByMember
}

func linkAda(ward *apitest.Ward, nameOnlyID uuid.UUID) {
	ward.Manager.Post(ward.Path("members", nameOnlyID, "link"), map[string]any{"joinedMembershipId": ward.Ada.MembershipID}).
		RequireStatus(http.StatusOK)
}

func TestDateAvailabilityIsListedOnlyForTheRequestedDates(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	sendDates(ward, ward.Ada, buildDateUpdate(ward.Ada.MembershipID, 3, nil, buildDateValue("undesired", ward.Night))).
		RequireStatus(http.StatusNoContent)

	actual := fetchDates(ward, ward.Manager, "?startDate=2027-03-02&endDate=2027-03-02")

	assert.Equal(t, []model.DateAvailability{{
		MembershipID: ward.Ada.MembershipID, Date: apitest.ParseDate("2027-03-02"), Kind: "undesired", ShiftTypeIDs: []uuid.UUID{ward.Night},
	}}, actual)
}

func TestDateAvailabilityIsListedForAtMost366Days(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	assert.Empty(t, fetchDates(ward, ward.Manager, "?startDate=2027-01-01&endDate=2028-01-01"))
	ward.Manager.Get(ward.Path("date-availability")+"?startDate=2027-01-01&endDate=2028-01-02").RequireFieldError("endDate", "not_after")
}

func TestStaffCannotReachAColleaguesDateAvailability(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	setFirstOfMarch(ward, ward.Manager, ward.Ada.MembershipID, buildDateValue("unavailable"))

	assert.Len(t, fetchDates(ward, ward.Ada, marchFilter), 1)
	assert.Empty(t, fetchDates(ward, ward.Ben, marchFilter+"&membershipId="+ward.Ada.MembershipID.String()))
	sendDates(ward, ward.Ben, buildDateUpdate(ward.Ada.MembershipID, 1, buildDateValue("unavailable"), nil)).
		RequireError(http.StatusForbidden, model.ErrorCodeForbidden)
}

func TestUpdateWithoutAValueClearsItsDates(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	setFirstOfMarch(ward, ward.Ada, ward.Ada.MembershipID, buildDateValue("preferred"))

	sendDates(ward, ward.Ada, buildDateUpdate(ward.Ada.MembershipID, 1, buildDateValue("preferred"), nil)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, fetchKindsByMember(ward))
}

func TestStaleDateUpdateChangesNoDate(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	setFirstOfMarch(ward, ward.Ada, ward.Ada.MembershipID, buildDateValue("unavailable"))

	response := sendDates(ward, ward.Manager, buildDateUpdate(ward.Ada.MembershipID, 2, nil, buildDateValue("preferred")))

	response.RequireError(http.StatusConflict, model.ErrorCodeStaleRecord)
	assert.Equal(t, []model.DateAvailabilityKind{"unavailable"}, fetchKindsByMember(ward)[ward.Ada.MembershipID])
}

func TestRepeatedDateUpdateStoresOneEntry(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)

	setFirstOfMarch(ward, ward.Ada, ward.Ada.MembershipID, buildDateValue("unavailable"))
	setFirstOfMarch(ward, ward.Ada, ward.Ada.MembershipID, buildDateValue("unavailable"))

	assert.Equal(t, 1, ward.Server.CountRows("date_availability"))
}

func TestInvalidDateUpdateIsRejected(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	update := buildDateUpdate(ward.Ada.MembershipID, 2, nil, buildDateValue("unavailable", uuid.New()))

	sendDates(ward, ward.Ada, update).RequireFieldError("value.shiftTypeIds", "unknown_id")
	update.Dates[1].Date = update.Dates[0].Date
	sendDates(ward, ward.Ada, update).RequireFieldError("dates[1].date", "unique")
	update.Dates[1].Date = apitest.ParseDate("2026-12-31")
	sendDates(ward, ward.Ada, update).RequireFieldError("dates[1].date", "not_before")
}

func TestMemberHasAtMost400FutureDates(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	firstUpdate := buildDateUpdate(ward.Ada.MembershipID, 401, nil, buildDateValue("unavailable"))
	secondUpdate := firstUpdate
	firstUpdate.Dates, secondUpdate.Dates = firstUpdate.Dates[:400], firstUpdate.Dates[400:]

	sendDates(ward, ward.Ada, firstUpdate).RequireStatus(http.StatusNoContent)
	sendDates(ward, ward.Ada, secondUpdate).RequireLimitError(model.ExceededLimitNameAvailabilityDates, 400)
	ward.Server.Exec(`UPDATE date_availability SET date = '2026-12-01' WHERE date = '2027-03-01'`)
	sendDates(ward, ward.Ada, secondUpdate).RequireStatus(http.StatusNoContent)
}

func TestDeletedShiftTypeLeavesDateAvailabilityWithoutWideningIt(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	setFirstOfMarch(ward, ward.Ada, ward.Ada.MembershipID, buildDateValue("unavailable", ward.Night))
	setFirstOfMarch(ward, ward.Ben, ward.Ben.MembershipID, buildDateValue("unavailable", ward.Evening, ward.Night))

	ward.Manager.Delete(ward.Path("shift-types", ward.Night)).RequireStatus(http.StatusNoContent)

	actual := fetchDates(ward, ward.Manager, marchFilter)
	require.Len(t, actual, 1)
	assert.Equal(t, []uuid.UUID{ward.Evening}, actual[0].ShiftTypeIDs)
}

func TestLaterEntryForADateAppliesUntilTheUnlink(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	nameOnlyID := ward.AddMembersByName("Ada L")[0]
	setFirstOfMarch(ward, ward.Manager, nameOnlyID, buildDateValue("preferred"))
	setFirstOfMarch(ward, ward.Ada, ward.Ada.MembershipID, buildDateValue("unavailable"))

	linkAda(ward, nameOnlyID)
	assert.Equal(t, map[uuid.UUID][]model.DateAvailabilityKind{nameOnlyID: {"unavailable"}}, fetchKindsByMember(ward))

	ward.Manager.Delete(ward.Path("members", nameOnlyID, "link")).RequireStatus(http.StatusOK)
	assert.Equal(t, map[uuid.UUID][]model.DateAvailabilityKind{nameOnlyID: {"preferred"}, ward.Ada.MembershipID: {"unavailable"}},
		fetchKindsByMember(ward))
}

func TestDateThatALinkedAccountEnteredFollowsItAtTheUnlink(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	nameOnlyID := ward.AddMembersByName("Ada L")[0]
	linkAda(ward, nameOnlyID)
	setFirstOfMarch(ward, ward.Ada, nameOnlyID, buildDateValue("unavailable"))

	ward.Manager.Delete(ward.Path("members", nameOnlyID, "link")).RequireStatus(http.StatusOK)

	assert.Equal(t, map[uuid.UUID][]model.DateAvailabilityKind{ward.Ada.MembershipID: {"unavailable"}}, fetchKindsByMember(ward))
}

func TestAccountDeletionErasesDateAvailability(t *testing.T) {
	t.Parallel()
	ward := apitest.NewWard(t)
	setFirstOfMarch(ward, ward.Ada, ward.Ada.MembershipID, buildDateValue("unavailable"))

	ward.Ada.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Zero(t, ward.Server.CountRows("date_availability"))
}
