package migrations_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/dev/apitest"
	"evenrota/internal/model"
	"evenrota/testdata/release1"
)

func TestMain(m *testing.M) { apitest.RunTests(m) }

// TestUpgrade's cases change no data, so they share one upgraded database.
func TestUpgrade(t *testing.T) {
	t.Parallel()
	server := apitest.NewUpgradedServer(t)
	for name, check := range map[string]func(*testing.T, *apitest.UpgradedServer){
		"sessions and account settings": checkAccount,
		"plan and invite code":          checkTeam,
		"members":                       checkMembers,
		"contracts":                     checkContract,
		"shift types":                   checkShiftTypes,
		"chip labels":                   checkLabels,
		"patterns":                      checkPatterns,
		"unpublished edits":             checkWorkingCopy,
		"every published version":       checkPublications,
		"shifts of a linked member":     checkLinkedShifts,
		"acknowledgments":               checkAcknowledgments,
		"overlapping leave":             checkLeave,
		"availability":                  checkAvailability,
		"shift requests":                checkShiftRequests,
		"notifications":                 checkNotifications,
		"idempotency keys":              checkIdempotencyKey,
		"calendar feed":                 checkCalendarFeed,
	} {
		t.Run("keeps "+name, func(t *testing.T) { check(t, server.WithTest(t)) })
	}
}

func fetchBody[Body any](server *apitest.UpgradedServer, firstName, path string) Body {
	return apitest.Decode[Body](server.ResumeSession(firstName).Get(path), http.StatusOK)
}

func fetchMembersByName(server *apitest.UpgradedServer) map[string]model.Member {
	membersByName := map[string]model.Member{}
	for _, member := range fetchBody[model.MemberList](server, "Amara", server.WardPath("members")).Members {
		membersByName[member.DisplayName] = member
	}
	return membersByName
}

func fetchSnapshot(server *apitest.UpgradedServer, publicationName string) model.Snapshot {
	return fetchBody[model.Publication](server, "Amara", apitest.JoinPath("publications", server.Publications[publicationName])).Snapshot
}

func checkAccount(t *testing.T, server *apitest.UpgradedServer) {
	actual := fetchBody[model.User](server, "Chloe", "/me")

	assert.Equal(t, "Chloe Tan", actual.DisplayName)
	assert.False(t, actual.EmailWhenUnread)
}

func checkTeam(t *testing.T, server *apitest.UpgradedServer) {
	actual := fetchBody[model.TeamDetail](server, "Marta", server.WardPath())

	assert.Equal(t, model.PlanPro, actual.Plan)
	assert.Equal(t, &server.InviteCode, actual.InviteCode)
}

func checkMembers(t *testing.T, server *apitest.UpgradedServer) {
	actual := fetchMembersByName(server)

	assert.Len(t, actual, 11)
	assert.Equal(t, model.RoleManager, actual["Marta Silva"].Role)
	assert.True(t, actual["Noor Haddad"].Active)
	assert.Nil(t, actual["Noor Haddad"].UserID)
	assert.True(t, actual["Jo Reyes"].Linked)
	assert.False(t, actual["Ravi Shah"].Active)
	assert.False(t, actual["Lena Fischer"].Active)
}

func checkContract(t *testing.T, server *apitest.UpgradedServer) {
	actual := fetchMembersByName(server)["Elena Rossi"]

	assert.Equal(t, model.ContractPartTime, actual.Contract)
	assert.Equal(t, 24.0, actual.WeeklyHoursTarget)
	assert.Equal(t, []int{0, 3, 5, 6}, actual.FixedDays)
}

func checkShiftTypes(t *testing.T, server *apitest.UpgradedServer) {
	isArchivedByName := map[string]bool{}
	for _, shiftType := range fetchBody[model.ShiftTypeList](server, "Amara", server.WardPath("shift-types")).ShiftTypes {
		isArchivedByName[shiftType.Name] = shiftType.Archived
	}

	assert.Equal(t, map[string]bool{"Morning": false, "Evening": false, "Night": false, "Twilight": true}, isArchivedByName)
}

func checkLabels(t *testing.T, server *apitest.UpgradedServer) {
	shiftTypes := fetchBody[model.ShiftTypeList](server, "Amara", server.WardPath("shift-types")).ShiftTypes
	latest := fetchBody[model.PublicationList](server, "Amara", server.WardPath("publication", "latest")).Publications[0]

	for _, shiftType := range append(shiftTypes, latest.Snapshot.ShiftTypes...) {
		assert.Equal(t, shiftType.Name[:1], shiftType.Label)
	}
}

func checkPatterns(t *testing.T, server *apitest.UpgradedServer) {
	morningID, nightID := server.ShiftTypes["Morning"], server.ShiftTypes["Night"]

	actual := fetchBody[model.PatternList](server, "Amara", server.WardPath("patterns")).Patterns

	require.Len(t, actual, 2)
	assert.Equal(t, []*uuid.UUID{&morningID, &morningID, nil, &nightID}, actual[0].Cycle)
	assert.Equal(t, &actual[0].ID, fetchMembersByName(server)["Ben Carter"].PatternID)
}

func checkWorkingCopy(t *testing.T, server *apitest.UpgradedServer) {
	actual := fetchBody[model.RosterDetail](server, "Amara", apitest.JoinPath("rosters", server.Rosters["Current"]))

	assert.Equal(t, model.RosterStatusDraft, actual.Status)
	assert.Equal(t, 3, actual.Version)
	assert.Len(t, actual.Assignments, 36)
	assert.Contains(t, actual.Assignments, apitest.NewAssignment(server.Members["Jo"], "2027-01-16", server.ShiftTypes["Night"]))
	assert.Contains(t, actual.DayNotes, model.DayNote{Date: apitest.ParseDate("2027-01-16"), Text: "Lift out of order"})
}

func checkPublications(t *testing.T, server *apitest.UpgradedServer) {
	assignmentCounts := map[string]int{}
	for name := range server.Publications {
		assignmentCounts[name] = len(fetchSnapshot(server, name).Assignments)
	}

	expected := map[string]int{"EndedV1": 15, "EndedV2": 15, "CurrentV1": 36, "CurrentV2": 35, "CurrentV3": 35, "CafeV1": 1}
	assert.Equal(t, expected, assignmentCounts)
}

func checkLinkedShifts(t *testing.T, server *apitest.UpgradedServer) {
	assert.Subset(t, fetchSnapshot(server, "CurrentV3").Assignments, []model.Assignment{
		apitest.NewAssignment(server.Members["Jo"], "2027-01-12", server.ShiftTypes["Night"]),
		apitest.NewAssignment(server.Members["Jo"], "2027-01-13", server.ShiftTypes["Night"]),
	})
}

func checkAcknowledgments(t *testing.T, server *apitest.UpgradedServer) {
	path := apitest.JoinPath("publications", server.Publications["CurrentV3"], "acknowledgments")

	var actual []string
	for _, member := range fetchBody[model.AcknowledgmentReport](server, "Amara", path).Members {
		if member.AcknowledgedAt != nil {
			actual = append(actual, member.DisplayName)
		}
	}

	assert.ElementsMatch(t, []string{"Chloe Tan", "Dev Patel"}, actual)
}

func checkLeave(t *testing.T, server *apitest.UpgradedServer) {
	actual := map[uuid.UUID][]string{}
	for _, leave := range fetchBody[model.LeaveList](server, "Ben", server.WardPath("leave")).Leave {
		actual[leave.ID] = []string{leave.StartDate.String(), leave.EndDate.String(), string(leave.Type), string(leave.Status)}
	}

	assert.Equal(t, map[uuid.UUID][]string{
		server.Leave["ApprovedAnnual"]:       {"2027-01-18", "2027-01-22", "annual", "approved"},
		server.Leave["OverlappingSick"]:      {"2027-01-19", "2027-01-19", "sick", "approved"},
		server.Leave["OverlappingApproved"]:  {"2027-01-21", "2027-01-25", "annual", "approved"},
		server.Leave["OverlappingRequested"]: {"2027-01-25", "2027-01-27", "other", "requested"},
	}, actual)
}

func checkAvailability(t *testing.T, server *apitest.UpgradedServer) {
	actual := fetchBody[model.AvailabilityList](server, "Ben", server.WardPath("availability")).Availability

	require.Len(t, actual, 1)
	assert.Equal(t, 6, actual[0].Weekday)
	assert.Equal(t, model.AvailabilityKindUnavailable, actual[0].Kind)
}

func checkShiftRequests(t *testing.T, server *apitest.UpgradedServer) {
	actual := map[uuid.UUID]model.ShiftRequestStatus{}
	for _, request := range fetchBody[model.ShiftRequestOverview](server, "Amara", server.WardPath("shift-requests")).ShiftRequests {
		actual[request.ID] = request.Status
	}

	assert.Equal(t, map[uuid.UUID]model.ShiftRequestStatus{
		server.ShiftRequests["OpenOffer"]:      "open",
		server.ShiftRequests["OpenSwap"]:       "open",
		server.ShiftRequests["AcceptedOffer"]:  "accepted",
		server.ShiftRequests["AcceptedClaim"]:  "accepted",
		server.ShiftRequests["ApprovedSwap"]:   "accepted",
		server.ShiftRequests["CompletedOffer"]: "completed",
		server.ShiftRequests["DeclinedOffer"]:  "declined",
		server.ShiftRequests["WithdrawnOffer"]: "withdrawn",
		server.ShiftRequests["LapsedOffer"]:    "lapsed",
	}, actual)
}

func checkNotifications(t *testing.T, server *apitest.UpgradedServer) {
	countsByKind := map[model.NotificationKind]int{}
	for _, notification := range fetchBody[model.NotificationList](server, "Ben", "/me/notifications").Notifications {
		countsByKind[notification.Kind]++
	}

	assert.Equal(t, map[model.NotificationKind]int{"roster_published": 6, "leave_decided": 3, "shift_request": 9}, countsByKind)
}

func checkCalendarFeed(t *testing.T, server *apitest.UpgradedServer) {
	response := server.NewClient().Get(server.CalendarFeedPath)

	assert.Equal(t, release1.Calendar, string(response.Body))
}

// checkIdempotencyKey resends the first unsent edit of the manager's phone, which the release had applied.
func checkIdempotencyKey(_ *testing.T, server *apitest.UpgradedServer) {
	client := server.ResumeSession("Amara").WithHeader("Idempotency-Key", "b15beeed-cad2-4f0d-bdfb-7abbfc3bcb36:batch")
	edit := model.RosterEdit{Changes: []model.AssignmentChange{
		{MembershipID: server.Members["Noor"], Date: apitest.ParseDate("2027-01-11"), ShiftTypeID: new(server.ShiftTypes["Night"])},
	}}

	response := client.Patch(apitest.JoinPath("rosters", server.Rosters["Current"], "assignments"), edit)

	response.RequireError(http.StatusConflict, model.ErrorCodeAlreadyApplied)
}
