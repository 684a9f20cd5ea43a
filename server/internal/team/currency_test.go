package team_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

// createTeamWithPay returns a team with a budget of 1500.00 USD, and a member whose rate rose to 1300.00 USD.
func createTeamWithPay(t *testing.T, firstRate int) (*apitest.Team, uuid.UUID) {
	t.Helper()
	team := apitest.NewServer(t).CreateTeam()
	membershipID := team.AddMembersByName("Jo")[0]
	team.Manager.Patch(team.Path(), fields{"currency": "USD", "weeklyBudget": 150000}).RequireStatus(http.StatusOK)
	for _, update := range []fields{{"hourlyRate": firstRate}, {"hourlyRate": 130000, "effectiveDate": "2027-01-11"}} {
		team.Manager.Patch(team.Path("members", membershipID), update).RequireStatus(http.StatusOK)
	}
	return team, membershipID
}

func TestStaffReceiveNeitherCurrencyNorBudget(t *testing.T) {
	team, _ := createTeamWithPay(t, 120000)

	actual := apitest.Decode[fields](team.AddStaff("Ben").Get(team.Path()), http.StatusOK)

	assert.NotContains(t, actual, "currency")
	assert.NotContains(t, actual, "weeklyBudget")
}

func TestCurrencyChangeKeepsEveryDecimalValue(t *testing.T) {
	team, membershipID := createTeamWithPay(t, 120000)
	for _, expected := range []struct {
		currency string
		budget   int
		terms    []string
	}{
		{"EUR", 150000, []string{"0h 120000", "2027-01-11 0h 130000"}},
		{"JPY", 1500, []string{"0h 1200", "2027-01-11 0h 1300"}},
		{"KWD", 1500000, []string{"0h 1200000", "2027-01-11 0h 1300000"}},
	} {
		actual := apitest.Decode[model.TeamDetail](team.Manager.Patch(team.Path(), fields{"currency": expected.currency}), http.StatusOK)

		assert.Equal(t, expected.budget, *actual.WeeklyBudget, expected.currency)
		assert.Equal(t, expected.terms, formatTerms(team.GetMember(membershipID).Terms), expected.currency)
	}
}

func TestCurrencyChangeThatWouldRoundAPastRateIsRejected(t *testing.T) {
	team, membershipID := createTeamWithPay(t, 1260)

	team.Manager.Patch(team.Path(), fields{"currency": "JPY"}).RequireFieldError("currency", "fraction_digits")

	assert.Equal(t, []string{"0h 1260", "2027-01-11 0h 130000"}, formatTerms(team.GetMember(membershipID).Terms))
}

func TestUnlinkAfterCurrencyChangeRestoresConvertedRate(t *testing.T) {
	team, membershipID := createTeamWithPay(t, 120000)
	joiner := team.AddStaff("Joanne")
	team.Manager.Patch(team.Path("members", joiner.MembershipID), fields{"hourlyRate": 90000}).RequireStatus(http.StatusOK)
	team.Manager.Post(team.Path("members", membershipID, "link"), fields{"joinedMembershipId": joiner.MembershipID}).RequireStatus(http.StatusOK)
	team.Manager.Patch(team.Path(), fields{"currency": "JPY"}).RequireStatus(http.StatusOK)

	team.Manager.Delete(team.Path("members", membershipID, "link")).RequireStatus(http.StatusOK)

	assert.Equal(t, 900, *team.GetMember(joiner.MembershipID).HourlyRate)
}

func TestNullRemovesTheBudget(t *testing.T) {
	team, _ := createTeamWithPay(t, 120000)

	actual := apitest.Decode[model.TeamDetail](team.Manager.Patch(team.Path(), fields{"weeklyBudget": nil}), http.StatusOK)

	assert.Nil(t, actual.WeeklyBudget)
}

func TestFirstRateSetsTheCurrencyAndOneInAnotherIsRejected(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	path := team.Path("members", team.Manager.MembershipID)
	team.Manager.Patch(path, fields{"hourlyRate": 1200, "currency": "JPY"}).RequireStatus(http.StatusOK)

	team.Manager.Patch(path, fields{"hourlyRate": 120000, "currency": "USD"}).RequireFieldError("hourlyRate", "currency")

	assert.Equal(t, "JPY", *apitest.Decode[model.TeamDetail](team.Manager.Get(team.Path()), http.StatusOK).Currency)
}

func TestRatesOfAddedMembersAreStoredAndSetTheCurrency(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	batch := fields{"currency": "GBP", "members": []fields{{"displayName": "Ben", "hourlyRate": 1260}, {"displayName": "Chloe"}}}

	actual := apitest.Decode[model.MemberList](team.Manager.Post(team.Path("members"), batch), http.StatusCreated).Members

	assert.Equal(t, 1260, *actual[0].HourlyRate)
	assert.Nil(t, actual[1].HourlyRate)
	assert.Equal(t, "GBP", *apitest.Decode[model.TeamDetail](team.Manager.Get(team.Path()), http.StatusOK).Currency)
}
