package httpapi_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
)

// buildArrayBody returns an object whose only property is an array of itemCount copies of item.
func buildArrayBody(name, item string, itemCount int) apitest.RawBody {
	return apitest.RawBody(`{"` + name + `":[` + strings.Repeat(item+",", itemCount-1) + item + `]}`)
}

func TestBodyHasAtMost32KiBByDefault(t *testing.T) {
	user := apitest.NewServer(t).CreateUser("Amara")
	largestBody := apitest.RawBody("{}" + strings.Repeat(" ", 32<<10-2))

	user.Patch("/me", largestBody).RequireStatus(http.StatusOK)
	user.Patch("/me", largestBody+" ").RequireError(http.StatusRequestEntityTooLarge, model.ErrorCodeBodyTooLarge)
}

func TestBodyWithAnExcessiveContentLengthIsNotRead(t *testing.T) {
	body, response := strings.NewReader(strings.Repeat(" ", 32<<10+1)), httptest.NewRecorder()

	apitest.NewServer(t).Handler.ServeHTTP(response, httptest.NewRequest(http.MethodPost, "/auth/request", body))

	assert.Equal(t, http.StatusRequestEntityTooLarge, response.Code)
	assert.EqualValues(t, body.Size(), body.Len())
}

func TestChunkedBodyHasTheSameLimit(t *testing.T) {
	body, response := io.MultiReader(strings.NewReader(strings.Repeat(" ", 32<<10+1))), httptest.NewRecorder()

	apitest.NewServer(t).Handler.ServeHTTP(response, httptest.NewRequest(http.MethodPost, "/auth/request", body))

	assert.Equal(t, http.StatusRequestEntityTooLarge, response.Code)
}

func TestOversizedFixedDaysFromStaffAreRefusedBySize(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	staff := team.AddStaff("Ada")
	body := buildArrayBody("fixedDays", "0", 1<<20-16)

	actual := apitest.SendConcurrently(8, func(int) *apitest.Response {
		return staff.WithHeader("Expect", "100-continue").Patch(team.Path("members", staff.MembershipID), body)
	})

	assert.Equal(t, map[int]int{http.StatusRequestEntityTooLarge: 8}, actual)
}

func TestBodyOfTooManyValuesIsRefusedWithinTheByteLimit(t *testing.T) {
	team := apitest.NewServer(t).CreateTeam()
	for item, itemCount := range map[string]int{"{}": 20_000, "[]": 20_000, "0": 100_002} {
		response := team.Manager.Post(team.Path("members"), buildArrayBody("members", item, itemCount))

		assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, model.ErrorCodeBodyTooLarge).Message, "values")
	}
}
