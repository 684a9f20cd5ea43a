package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

func renameUser(user *apitest.Client, displayName string) *apitest.Response {
	return user.Patch("/me", model.UserUpdate{DisplayName: &displayName})
}

func createPattern(team *apitest.Team, anchorDate any) *apitest.Response {
	return team.Manager.Post(team.Path("patterns"), map[string]any{"name": "Rotation", "cycle": []any{nil}, "anchorDate": anchorDate})
}

func TestBodyThatIsNotAJSONObjectIsMalformed(t *testing.T) {
	user := apitest.NewServer(t).CreateUser("Amara")
	for _, body := range []apitest.RawBody{``, `{"displayName":`, `[]`, `"Amara"`, `null`, `{} {}`} {
		user.Patch("/me", body).RequireError(http.StatusBadRequest, model.ErrorCodeMalformedRequest)
	}
}

func TestValueOfTheWrongTypeNamesItsField(t *testing.T) {
	user := apitest.NewServer(t).CreateUser("Amara")

	user.Patch("/me", apitest.RawBody(`{"displayName": "Amara", "emailWhenUnread": "yes"}`)).RequireFieldError("emailWhenUnread", "format")
}

func TestImpossibleDateNamesItsField(t *testing.T) {
	createPattern(apitest.NewServer(t).CreateTeam(), "2027-02-30").RequireFieldError("anchorDate", "format")
}

func TestMissingDateIsRequired(t *testing.T) {
	createPattern(apitest.NewServer(t).CreateTeam(), nil).RequireFieldError("anchorDate", "required")
}

func TestDatesRunFrom1970To2199(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	createPattern(team, "1969-12-31").RequireFieldError("anchorDate", "not_before")
	createPattern(team, "1970-01-01").RequireStatus(http.StatusCreated)
	createPattern(team, "2199-12-31").RequireStatus(http.StatusCreated)
	createPattern(team, "2200-01-01").RequireFieldError("anchorDate", "not_after")
}

func TestPastedTextIsStoredLikeTypedText(t *testing.T) {
	user := apitest.NewServer(t).CreateUser("Amara")
	for _, pastedName := range []string{"  Zoë\t\r\n", "\ufeffZoë\u00a0", "\u202aZoë\u202c", "Zoe\u0308"} {
		actual := apitest.Decode[model.User](renameUser(user, pastedName), http.StatusOK)

		assert.Equal(t, "Zoë", actual.DisplayName)
	}
}

func TestBlankNameIsRejected(t *testing.T) {
	renameUser(apitest.NewServer(t).CreateUser("Amara"), " \u200b ").RequireFieldError("displayName", "min")
}

func TestNameLengthCountsCharacters(t *testing.T) {
	user := apitest.NewServer(t).CreateUser("Amara")

	renameUser(user, strings.Repeat("𠮷", 60)).RequireStatus(http.StatusOK)
	renameUser(user, strings.Repeat("a", 61)).RequireFieldError("displayName", "max")
}

func TestNameOfInvisibleCharactersIsRejected(t *testing.T) {
	user := apitest.NewServer(t).CreateUser("Amara")
	for _, displayName := range []string{"\u200b \u200d", "\u3164", "\u2800"} {
		renameUser(user, displayName).RequireFieldError("displayName", "singleline")
	}
}

func TestNameWithAControlCharacterIsRejected(t *testing.T) {
	user := apitest.NewServer(t).CreateUser("Amara")
	for _, displayName := range []string{"A\nB", "A\x00B", "A\u2028B"} {
		renameUser(user, displayName).RequireFieldError("displayName", "singleline")
	}
}

func TestFieldErrorsNameEachPathAndParameter(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	batch := model.MemberCreationBatch{Members: []model.MemberCreation{{DisplayName: " "}, {DisplayName: "Ben", WeeklyHoursTarget: new(169.0)}}}

	actual := team.Manager.Post(team.Path("members"), batch).RequireError(http.StatusUnprocessableEntity, model.ErrorCodeValidationFailed)

	expected := []model.FieldError{
		{Field: "members[0].displayName", Rule: "required"},
		{Field: "members[1].weeklyHoursTarget", Rule: "max", Parameter: new("168")},
	}
	assert.Equal(t, expected, actual.FieldErrors)
}

func TestChangeWithAMisspelledShiftTypeIDDoesNotClearItsCell(t *testing.T) {
	ward := apitest.NewWard(t)
	ward.Roster.Assign(ward.Ada.MembershipID, "2027-02-01", ward.Morning)
	change := map[string]any{
		"membershipId": ward.Ada.MembershipID, "date": "2027-02-01", "expectedShiftTypeId": ward.Morning, "shiftId": ward.Night,
	}

	response := ward.Manager.Patch(ward.Roster.Path("assignments"), map[string]any{"changes": []any{change}})

	response.RequireFieldError("changes[0].shiftTypeId", "required")
}

func TestPropertyNameInAnotherCaseDoesNotReplaceAValue(t *testing.T) {
	user := apitest.NewServer(t).CreateUser("Amara")

	response := user.Patch("/me", apitest.RawBody(`{"displayName": "Zoë", "DISPLAYNAME": "Ben"}`))

	assert.Equal(t, "Zoë", apitest.Decode[model.User](response, http.StatusOK).DisplayName)
}

func TestLastValueOfARepeatedPropertyIsValidated(t *testing.T) {
	user := apitest.NewServer(t).CreateUser("Amara")

	user.Patch("/me", apitest.RawBody(`{"displayName": "Zoë", "displayName": " "}`)).RequireFieldError("displayName", "min")
}

func TestRepeatedArrayIsNotMergedWithTheFirst(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	response := team.Manager.Post(team.Path("members"), apitest.RawBody(`{"members": [{"displayName": "Ben"}], "members": [{}]}`))

	response.RequireFieldError("members[0].displayName", "required")
}

func TestNullForAnOptionalPropertyLeavesItUnchanged(t *testing.T) {
	response := apitest.NewServer(t).CreateUser("Amara").Patch("/me", apitest.RawBody(`{"displayName": null}`))

	assert.Equal(t, "Amara", apitest.Decode[model.User](response, http.StatusOK).DisplayName)
}

func TestIntegerBeyond64BitsNamesItsField(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()

	team.Manager.Post(team.Path("rosters"), map[string]any{"startDate": "2027-02-01", "weeks": 1e300}).RequireFieldError("weeks", "format")
}
